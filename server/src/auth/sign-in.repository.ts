import { Injectable } from '@nestjs/common';
import { hours } from '@nestjs/throttler';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import { authorizationCodes, type SignInAttempt, signInAttempts } from './auth.tables.js';

/** An expired attempt is kept this long, so that its page can still offer a new code. */
const EXPIRED_ATTEMPT_RETENTION_MS = hours(6);

@Injectable()
export class SignInRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async insertAttempt(values: typeof signInAttempts.$inferInsert): Promise<void> {
    await this.database.insert(signInAttempts).values(values);
  }

  async findAttempt(id: string): Promise<SignInAttempt | undefined> {
    const rows = await this.database.select().from(signInAttempts).where(eq(signInAttempts.id, id));
    return rows[0];
  }

  /**
   * Counts a guess and returns the new count, or null when the attempt is expired or has no guess
   * left. One statement, so that concurrent guesses cannot pass `maxGuessCount`.
   */
  async recordGuess(id: string, maxGuessCount: number): Promise<number | null> {
    const [attempt] = await this.database
      .update(signInAttempts)
      .set({ guessCount: sql`${signInAttempts.guessCount} + 1` })
      .where(
        and(
          eq(signInAttempts.id, id),
          lt(signInAttempts.guessCount, maxGuessCount),
          gt(signInAttempts.expiresAt, new Date()),
        ),
      )
      .returning();
    return attempt?.guessCount ?? null;
  }

  /** Returns true for exactly one of several concurrent callers with the right `codeHash`. */
  async consumeAttempt(id: string, codeHash: string): Promise<boolean> {
    const rows = await this.database
      .delete(signInAttempts)
      .where(and(eq(signInAttempts.id, id), eq(signInAttempts.codeHash, codeHash)))
      .returning();
    return rows.length > 0;
  }

  async insertAuthorizationCode(values: typeof authorizationCodes.$inferInsert): Promise<void> {
    await this.database.insert(authorizationCodes).values(values);
  }

  /** Returns the id of the code's account, or null when no current code has both values. */
  async consumeAuthorizationCode(codeHash: string, codeChallenge: string): Promise<string | null> {
    const [code] = await this.database
      .delete(authorizationCodes)
      .where(
        and(
          eq(authorizationCodes.codeHash, codeHash),
          eq(authorizationCodes.codeChallenge, codeChallenge),
          gt(authorizationCodes.expiresAt, new Date()),
        ),
      )
      .returning();
    return code?.userId ?? null;
  }

  async deleteExpired(): Promise<void> {
    const cutoff = new Date(Date.now() - EXPIRED_ATTEMPT_RETENTION_MS);
    await this.database.delete(signInAttempts).where(lt(signInAttempts.expiresAt, cutoff));
    await this.database.delete(authorizationCodes).where(lt(authorizationCodes.expiresAt, cutoff));
  }
}
