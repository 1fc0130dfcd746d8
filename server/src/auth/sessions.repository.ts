import { Injectable } from '@nestjs/common';
import { and, eq, gt, lt, type SQL } from 'drizzle-orm';
import type { Account } from '../account/account.dto.js';
import { users } from '../account/account.tables.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { sessions } from './auth.tables.js';

export interface ActiveSession {
  id: string;
  account: Account;
}

@Injectable()
export class SessionsRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async insert(values: typeof sessions.$inferInsert): Promise<string> {
    const [session] = await this.database.insert(sessions).values(values).returning();
    return session!.id;
  }

  findById(id: string): Promise<ActiveSession | null> {
    return this.findActive(eq(sessions.id, id));
  }

  findByWebTokenHash(webTokenHash: string): Promise<ActiveSession | null> {
    return this.findActive(eq(sessions.webTokenHash, webTokenHash));
  }

  async updateExpiry(id: string, expiresAt: Date): Promise<void> {
    await this.database.update(sessions).set({ expiresAt }).where(eq(sessions.id, id));
  }

  async deleteById(id: string): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.id, id));
  }

  async deleteExpired(): Promise<void> {
    await this.database.delete(sessions).where(lt(sessions.expiresAt, new Date()));
  }

  private async findActive(condition: SQL): Promise<ActiveSession | null> {
    const [row] = await this.database
      .select({ id: sessions.id, user: users })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(condition, gt(sessions.expiresAt, new Date())));
    // A deleted account has no email.
    if (!row?.user.email) return null;
    const { id, email, createdAt } = row.user;
    return { id: row.id, account: { id, email, createdAt: createdAt.toISOString() } };
  }
}
