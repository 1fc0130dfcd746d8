import { date, index, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { editions } from '../catalog/catalog.tables.js';
import { CONDITIONS } from '../domain/vocabulary.js';

export const priceSamples = pgTable(
  'price_samples',
  {
    editionId: uuid('edition_id')
      .notNull()
      .references(() => editions.id, { onDelete: 'cascade' }),
    priceEur: numeric('price_eur', { precision: 6, scale: 2 }).notNull(),
    observedAt: date('observed_at').notNull(),
    condition: text('condition', { enum: CONDITIONS }),
  },
  (table) => [index('price_samples_edition_index').on(table.editionId, table.observedAt)],
);
