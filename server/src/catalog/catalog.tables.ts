import {
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { FORMATS, GENRES, MEDIA_TYPES } from '../domain/vocabulary.js';

export const titles = pgTable(
  'titles',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    mediaType: text('media_type', { enum: MEDIA_TYPES }).notNull(),
    tmdbId: integer('tmdb_id'),
    title: text('title').notNull(),
    originalTitle: text('original_title'),
    /** `normalizeText(title)`. */
    normalizedTitle: text('normalized_title').notNull(),
    /** `normalizeText(originalTitle)`. */
    normalizedOriginalTitle: text('normalized_original_title'),
    overview: text('overview'),
    year: integer('year'),
    runtime: integer('runtime'),
    seasons: integer('seasons'),
    /** The source image, which clients only see resized through the API. */
    posterUrl: text('poster_url'),
    genres: text('genres', { enum: GENRES }).array().notNull().default([]),
    cast: text('cast_members').array().notNull().default([]),
    popularity: doublePrecision('popularity').notNull().default(0),
    /** When the row was last read from TMDB. */
    fetchedAt: timestamp('fetched_at', { withTimezone: true }),
    /** The columns whose values came from TMDB, and so expire. The others came from an import. */
    tmdbColumns: text('tmdb_columns').array().notNull().default([]),
  },
  (table) => [uniqueIndex('titles_tmdb_id_media_type_key').on(table.tmdbId, table.mediaType)],
);

/** Catalog editions only: a manual edition is private to its owner and is stored with its item. */
export const editions = pgTable(
  'editions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    sourceId: text('source_id'),
    /** `normalizeBarcode`'s form. Several editions can share one. */
    ean: text('ean'),
    title: text('title').notNull(),
    editionName: text('edition_name'),
    format: text('format', { enum: FORMATS }).notNull(),
    /** Every format in the case, `format` included. */
    includedFormats: text('included_formats', { enum: FORMATS }).array().notNull(),
    publisher: text('publisher'),
    region: text('region'),
    releaseDate: date('release_date'),
    coverUrl: text('cover_url'),
    mediaType: text('media_type', { enum: MEDIA_TYPES }).notNull(),
    year: integer('year'),
    genres: text('genres', { enum: GENRES }).array().notNull().default([]),
  },
  (table) => [
    uniqueIndex('editions_source_id_key').on(table.sourceId),
    index('editions_ean_index').on(table.ean),
  ],
);

export const includedTitles = pgTable(
  'included_titles',
  {
    editionId: uuid('edition_id')
      .notNull()
      .references(() => editions.id, { onDelete: 'cascade' }),
    titleId: uuid('title_id')
      .notNull()
      .references(() => titles.id),
    /** The order within a box set. */
    position: integer('position').notNull().default(0),
    /** Empty for a film, and for a series whose seasons are unknown. */
    seasonNumbers: integer('season_numbers').array().notNull().default([]),
  },
  (table) => [
    primaryKey({ columns: [table.editionId, table.titleId] }),
    index('included_titles_title_id_index').on(table.titleId),
  ],
);
