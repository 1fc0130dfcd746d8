import { isNotNull } from 'drizzle-orm';
import {
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { GENRES, MEDIA_TYPES } from '../domain/vocabulary.js';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
/** The C collation lets a B-tree index serve prefix ranges. */
const bytewiseText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/** One narrow row per title, derived by `rebuildSearchIndex`. A search reads no other title row. */
export const searchTitles = pgTable(
  'search_titles',
  {
    titleId: uuid('title_id').primaryKey(),
    popularity: doublePrecision('popularity').notNull(),
    /** `getTitleKey` of each name. */
    titleKey: bytewiseText('title_key').notNull(),
    originalTitleKey: bytewiseText('original_title_key'),
    /** `getIndexEntries` of both names. */
    document: tsvector('document').notNull(),
    mediaType: text('media_type', { enum: MEDIA_TYPES }).notNull(),
    year: integer('year'),
    genres: text('genres', { enum: GENRES }).array().notNull(),
    title: text('title').notNull(),
    originalTitle: text('original_title'),
    posterUrl: text('poster_url'),
  },
  (table) => [
    index('search_titles_popularity_index').on(table.popularity, table.titleId),
    index('search_titles_poster_index')
      .on(table.popularity, table.titleId)
      .where(isNotNull(table.posterUrl)),
    index('search_titles_title_key_index').on(table.titleKey),
    index('search_titles_original_title_key_index').on(table.originalTitleKey),
    index('search_titles_document_index').using('gin', table.document),
  ],
);

/** Every word of every document: the dictionary against which typos are corrected. */
export const searchWords = pgTable('search_words', { word: bytewiseText('word').primaryKey() });
