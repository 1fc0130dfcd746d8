import {
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { FORMATS, GENRES, MEDIA_TYPES } from '../domain/vocabulary.js';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
/** The C collation lets a B-tree index serve prefix ranges. */
const bytewiseText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/** One narrow row per title, derived by `rebuildSearchIndex`. */
export const searchTitles = pgTable(
  'search_titles',
  {
    titleId: uuid('title_id').primaryKey(),
    popularity: doublePrecision('popularity').notNull(),
    /** The normalized title without spaces, so that "spiderman" equals "Spider-Man". */
    titleKey: bytewiseText('title_key').notNull(),
    originalTitleKey: bytewiseText('original_title_key'),
    document: tsvector('document').notNull(),
    mediaType: text('media_type', { enum: MEDIA_TYPES }).notNull(),
    year: integer('year'),
    genres: text('genres', { enum: GENRES }).array().notNull(),
    /** The formats in which the title has an edition. */
    formats: text('formats', { enum: FORMATS }).array().notNull(),
  },
  (table) => [
    index('search_titles_popularity_index').on(table.popularity, table.titleId),
    index('search_titles_title_key_index').on(table.titleKey),
    index('search_titles_original_title_key_index').on(table.originalTitleKey),
    index('search_titles_document_index').using('gin', table.document),
  ],
);
