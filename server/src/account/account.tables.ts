import { type NotNull, sql } from 'drizzle-orm';
import {
  bigint,
  index,
  pgTable,
  type PgUUIDBuilderInitial,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export const users = pgTable(
  'users',
  {
    /** The subject of the account's tokens. */
    id: uuid('id').primaryKey().defaultRandom(),
    /** Lower case. Null once the account is deleted, so that the address can register again. */
    email: text('email').unique(),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
    /** Set between the deletion request and the end of the purge, which removes the row. */
    deletedAt: timestamp('deleted_at', { withTimezone: true }),
    /** The highest version given to one of the account's items. */
    syncVersion: bigint('sync_version', { mode: 'number' }).notNull().default(0),
    /** Versions are comparable only within one epoch. */
    syncEpoch: uuid('sync_epoch').notNull().defaultRandom(),
  },
  (table) => [
    index('users_deleted_index')
      .on(table.deletedAt)
      .where(sql`deleted_at IS NOT NULL`),
  ],
);

export type User = typeof users.$inferSelect;

/** A column whose row is removed with the account. */
export function createUserIdColumn(): NotNull<PgUUIDBuilderInitial<'user_id'>> {
  return uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}
