import { z } from 'zod';

import { CONDITIONS, FORMATS, GENRES } from '../lib/domain';

export const preferencesSchema = z.object({
  appearance: z.enum(['system', 'dark', 'light']).catch('system'),
  language: z.enum(['system', 'fr', 'en']).catch('system'),
  isOfflineModeOn: z.boolean().catch(true),
  lastCondition: z.enum(CONDITIONS).catch('good'),
  lastFormat: z.enum(FORMATS).nullable().catch(null),
  collectionSort: z
    .object({
      key: z.enum(['title', 'added', 'year', 'format']),
      direction: z.enum(['ascending', 'descending']),
    })
    .catch({ key: 'title', direction: 'ascending' }),
  collectionFilters: z
    .object({
      format: z.enum(FORMATS).nullable(),
      genre: z.enum(GENRES).nullable(),
      favorite: z.boolean(),
      watched: z.boolean().nullable(),
    })
    .catch({ format: null, genre: null, favorite: false, watched: null }),
});

export type Preferences = z.infer<typeof preferencesSchema>;
