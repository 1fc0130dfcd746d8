import { z } from 'zod';
import {
  formatSchema,
  genreSchema,
  mediaTypeSchema,
  titleSummarySchema,
} from '../catalog/catalog.dto.js';
import { MAX_TITLE_LENGTH, MAX_YEAR, MIN_YEAR } from '../domain/limits.js';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;
const MAX_CURSOR_LENGTH = 4096;

const yearSchema = z.coerce.number().int().min(MIN_YEAR).max(MAX_YEAR);

/** A parameter sent with no value, as in `?q=dune&genre=`, counts as absent. */
function allowAbsent<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();
}

export const searchQuerySchema = z.object({
  q: z.string().max(MAX_TITLE_LENGTH).default('').describe('Title words, or a barcode.'),
  genre: allowAbsent(genreSchema),
  format: allowAbsent(formatSchema),
  mediaType: allowAbsent(mediaTypeSchema),
  yearFrom: allowAbsent(yearSchema),
  yearTo: allowAbsent(yearSchema),
  cursor: allowAbsent(z.string().max(MAX_CURSOR_LENGTH)),
  limit: allowAbsent(z.coerce.number().int().min(1).max(MAX_PAGE_SIZE)).transform(
    (limit) => limit ?? DEFAULT_PAGE_SIZE,
  ),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type SearchFilters = Omit<SearchQuery, 'q' | 'cursor' | 'limit'>;

export const searchPageSchema = z
  .object({
    titles: z.array(titleSummarySchema),
    nextCursor: z.string().nullable(),
    correctedQuery: z.string().nullable().describe('What was searched when `q` had a typo.'),
  })
  .meta({ id: 'SearchPage' });
export type SearchPage = z.infer<typeof searchPageSchema>;

const genreTileSchema = z
  .object({ genre: genreSchema, posterUrls: z.array(z.string()) })
  .meta({ id: 'GenreTile' });

export const genreListSchema = z
  .object({ genres: z.array(genreTileSchema) })
  .meta({ id: 'GenreList' });
export type GenreList = z.infer<typeof genreListSchema>;
