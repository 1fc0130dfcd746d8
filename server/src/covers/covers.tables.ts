import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { createUserIdColumn } from '../account/account.tables.js';

export const covers = pgTable(
  'covers',
  {
    userId: createUserIdColumn(),
    key: uuid('key').notNull(),
    /** Null while an undeleted item uses the cover. */
    unreferencedSince: timestamp('unreferenced_since', { withTimezone: true }).defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.key] }),
    index('covers_unreferenced_index')
      .on(table.unreferencedSince)
      .where(sql`unreferenced_since IS NOT NULL`),
  ],
);

export interface CoverId {
  userId: string;
  key: string;
}
