import { index, integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from '../account/account.tables.js';
import type { SignInRequest } from './auth.dto.js';

/** One emailed code. */
export const signInAttempts = pgTable('sign_in_attempts', {
  id: uuid('id').primaryKey(),
  email: text('email').notNull(),
  codeHash: text('code_hash').notNull(),
  guessCount: integer('guess_count').notNull().default(0),
  request: jsonb('request').$type<SignInRequest>().notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

export type SignInAttempt = typeof signInAttempts.$inferSelect;

export const authorizationCodes = pgTable('authorization_codes', {
  codeHash: text('code_hash').primaryKey(),
  userId: createUserIdColumn(),
  codeChallenge: text('code_challenge').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: createUserIdColumn(),
    /** The hash of a browser's cookie. Null for the app, whose JWT names the row by id. */
    webTokenHash: text('web_token_hash').unique(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);

/** Fixed-window counters that all API processes share. */
export const rateLimits = pgTable('rate_limits', {
  keyHash: text('key_hash').primaryKey(),
  hitCount: integer('hit_count').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});
