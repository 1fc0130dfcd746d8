import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createUserIdColumn } from '../account/account.tables.js';
import { CONDITIONS } from '../domain/vocabulary.js';
import type { ManualEdition } from './sync.dto.js';

export const manualBarcode = sql`(manual_edition ->> 'ean')`;

/** Ids are chosen by devices and scoped to the account, so no id can reach another account. */
export const collectionItems = pgTable(
  'collection_items',
  {
    userId: createUserIdColumn(),
    id: uuid('id').notNull(),
    version: bigint('version', { mode: 'number' }).notNull(),
    mutationId: uuid('mutation_id').notNull(),
    /** A catalog edition's id, or the id of `manualEdition`. */
    editionId: uuid('edition_id').notNull(),
    manualEdition: jsonb('manual_edition').$type<ManualEdition>(),
    quantity: smallint('quantity').notNull(),
    condition: text('condition', { enum: CONDITIONS }).notNull(),
    purchasePrice: numeric('purchase_price', { precision: 6, scale: 2, mode: 'number' }),
    purchaseDate: date('purchase_date'),
    notes: text('notes').notNull(),
    personalCoverKey: uuid('personal_cover_key'),
    favorite: boolean('favorite').notNull(),
    watched: boolean('watched').notNull(),
    addedAt: timestamp('added_at', { withTimezone: true }).notNull(),
    updatedAt: timestamp('updated_at', { withTimezone: true }).notNull(),
    deletedAt: timestamp('deleted_at', { withTimezone: true }),
    /** On a tombstone, the later item of the same edition that was kept in its place. */
    replacedByItemId: uuid('replaced_by_item_id'),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    uniqueIndex('collection_items_version_key').on(table.userId, table.version),
    uniqueIndex('collection_items_edition_key')
      .on(table.userId, table.editionId)
      .where(sql`deleted_at IS NULL`),
    index('collection_items_manual_barcode_index')
      .on(table.userId, manualBarcode)
      .where(sql`deleted_at IS NULL`),
    index('collection_items_cover_index')
      .on(table.userId, table.personalCoverKey)
      .where(sql`deleted_at IS NULL AND personal_cover_key IS NOT NULL`),
  ],
);

export type ItemRow = typeof collectionItems.$inferSelect;
export type ItemState = Omit<ItemRow, 'userId' | 'version'>;

/** The changes already applied, so that a retry cannot overwrite another device's later edit. */
export const appliedMutations = pgTable(
  'applied_mutations',
  {
    userId: createUserIdColumn(),
    mutationId: uuid('mutation_id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.mutationId] })],
);
