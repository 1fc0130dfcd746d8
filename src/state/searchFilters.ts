import { z } from 'zod';

import { FORMATS, MAX_YEAR, MEDIA_TYPES, MIN_YEAR } from '../lib/domain';

export const yearSchema = z.int().min(MIN_YEAR).max(MAX_YEAR);

export const searchFiltersSchema = z.object({
  format: z.enum(FORMATS).nullable(),
  mediaType: z.enum(MEDIA_TYPES).nullable(),
  yearFrom: yearSchema.nullable(),
  yearTo: yearSchema.nullable(),
});

export type SearchFilters = z.infer<typeof searchFiltersSchema>;

export const NO_SEARCH_FILTERS: SearchFilters = {
  format: null,
  mediaType: null,
  yearFrom: null,
  yearTo: null,
};

/** The two ends of the year range count as one filter. */
export function countActiveFilters({ format, mediaType, yearFrom, yearTo }: SearchFilters): number {
  return [format, mediaType, yearFrom ?? yearTo].filter((value) => value !== null).length;
}
