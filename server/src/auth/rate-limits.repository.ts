import { Injectable } from '@nestjs/common';
import { eq, lt, sql } from 'drizzle-orm';
import { type Config, InjectConfig } from '../config/config.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { hashValue } from './auth-secrets.js';
import { rateLimits } from './auth.tables.js';

@Injectable()
export class RateLimitsRepository {
  constructor(
    @InjectConfig() private readonly config: Config,
    @InjectDatabase() private readonly database: Database,
  ) {}

  /** Counts one hit, and returns false when `key` already has `hourlyLimit` in its window. */
  async acquireHit(key: string, hourlyLimit: number): Promise<boolean> {
    const isExpired = sql`${rateLimits.expiresAt} <= now()`;
    const windowEnd = sql`now() + interval '1 hour'`;
    const rows = await this.database
      .insert(rateLimits)
      .values({ keyHash: this.hashKey(key), hitCount: 1, expiresAt: windowEnd })
      .onConflictDoUpdate({
        target: rateLimits.keyHash,
        set: {
          hitCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE ${rateLimits.hitCount} + 1 END`,
          expiresAt: sql`CASE WHEN ${isExpired} THEN ${windowEnd} ELSE ${rateLimits.expiresAt} END`,
        },
        setWhere: sql`${isExpired} OR ${rateLimits.hitCount} < ${hourlyLimit}`,
      })
      .returning();
    return rows.length > 0;
  }

  async releaseHit(key: string): Promise<void> {
    await this.database
      .update(rateLimits)
      .set({ hitCount: sql`greatest(${rateLimits.hitCount} - 1, 0)` })
      .where(eq(rateLimits.keyHash, this.hashKey(key)));
  }

  async deleteExpired(): Promise<void> {
    await this.database.delete(rateLimits).where(lt(rateLimits.expiresAt, sql`now()`));
  }

  private hashKey(key: string): string {
    return hashValue(this.config.AUTH_SECRET, key);
  }
}
