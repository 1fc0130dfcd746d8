import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../domain/limits.js';
import { FORMATS } from '../domain/vocabulary.js';
import { imageQuerySchema } from '../images/images.dto.js';

export const SORTS = ['title', 'added', 'year', 'format'] as const;
export const FILTERS = ['all', 'favorites', ...FORMATS] as const;

/** A value that a user has mistyped in the address falls back to its default. */
export const listingQuerySchema = z.object({
  q: z
    .string()
    .overwrite((text) => text.trim().slice(0, MAX_TITLE_LENGTH).toWellFormed())
    .catch(''),
  filter: z.enum(FILTERS).catch('all'),
  sort: z.enum(SORTS).catch('title'),
  page: z.coerce.number().int().min(1).catch(1),
});
export type ListingQuery = z.infer<typeof listingQuerySchema>;

export const itemParamsSchema = z.object({ id: z.string() });
export type ItemParams = z.infer<typeof itemParamsSchema>;

export const coverQuerySchema = imageQuerySchema.pick({ width: true });
export type CoverQuery = z.infer<typeof coverQuerySchema>;
