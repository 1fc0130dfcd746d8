import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { type Database, InjectDatabase, type Transaction } from '../database/database.js';
import { type User, users } from './account.tables.js';

/**
 * Serializes the transactions that write an account's data, across processes, and orders them
 * against its deletion. Returns undefined for a deleted or unknown account.
 */
export async function lockUser(transaction: Transaction, id: string): Promise<User | undefined> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(and(eq(users.id, id), isNull(users.deletedAt)))
    .for('no key update');
  return user;
}

@Injectable()
export class UsersRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Returns the id of the account of `email`, which is created if there is none. */
  async upsertByEmail(email: string): Promise<string> {
    const [user] = await this.database
      .insert(users)
      .values({ email })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning({ id: users.id });
    return user!.id;
  }

  async getIdByEmail(email: string): Promise<string> {
    const [user] = await this.database.select().from(users).where(eq(users.email, email));
    if (!user) throw new Error(`no account has email ${email}: its owner must sign in once first`);
    return user.id;
  }

  async markDeleted(id: string): Promise<void> {
    await this.database
      .update(users)
      .set({ email: null, deletedAt: new Date() })
      .where(eq(users.id, id));
  }

  async findDeletedIds(): Promise<string[]> {
    const rows = await this.database
      .select({ id: users.id })
      .from(users)
      .where(isNotNull(users.deletedAt));
    return rows.map(({ id }) => id);
  }

  /** Foreign keys remove every other row of the account. */
  async deleteById(id: string): Promise<void> {
    await this.database.delete(users).where(eq(users.id, id));
  }
}
