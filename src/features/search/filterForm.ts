import { z } from 'zod';

import { FORMATS, MEDIA_TYPES } from '../../lib/domain';
import { type SearchFilters, yearSchema } from '../../state/searchFilters';

export const ANY = 'any';

export type YearError = 'invalidYear' | 'reversedYears';

const yearFieldSchema = z
  .string()
  .trim()
  .refine(
    (text) => text === '' || yearSchema.safeParse(Number(text)).success,
    'invalidYear' satisfies YearError,
  )
  .transform((text) => (text === '' ? null : Number(text)));

/** Turns the sheet's fields into SearchFilters. Its error messages are YearError values. */
export const filterFormSchema = z
  .object({
    format: z.enum([ANY, ...FORMATS]).transform((value) => (value === ANY ? null : value)),
    mediaType: z.enum([ANY, ...MEDIA_TYPES]).transform((value) => (value === ANY ? null : value)),
    yearFrom: yearFieldSchema,
    yearTo: yearFieldSchema,
  })
  .refine(({ yearFrom, yearTo }) => yearFrom === null || yearTo === null || yearFrom <= yearTo, {
    path: ['yearTo'],
    message: 'reversedYears' satisfies YearError,
    when: ({ issues }) => issues.length === 0,
  });

export type FilterFormValues = z.input<typeof filterFormSchema>;

export function toFilterFormValues(filters: SearchFilters): FilterFormValues {
  return {
    format: filters.format ?? ANY,
    mediaType: filters.mediaType ?? ANY,
    yearFrom: String(filters.yearFrom ?? ''),
    yearTo: String(filters.yearTo ?? ''),
  };
}
