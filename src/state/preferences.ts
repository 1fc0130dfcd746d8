import { z } from 'zod';

import { NO_FILTERS, SORT_DIRECTIONS, SORT_KEYS } from '../database/listing';
import { CONDITIONS, FORMATS, GENRES } from '../lib/domain';
import { NO_SEARCH_FILTERS, searchFiltersSchema } from './searchFilters';

export const preferencesSchema = z.object({
  appearance: z.enum(['system', 'dark', 'light']).catch('system'),
  language: z.enum(['system', 'fr', 'en']).catch('system'),
  isOfflineModeOn: z.boolean().catch(true),
  isBackupReminderDismissed: z.boolean().catch(false),
  lastCondition: z.enum(CONDITIONS).catch('good'),
  lastFormat: z.enum(FORMATS).nullable().catch(null),
  collectionSort: z
    .object({
      key: z.enum(SORT_KEYS),
      direction: z.enum(SORT_DIRECTIONS),
    })
    .catch({ key: 'title', direction: 'ascending' }),
  collectionFilters: z
    .object({
      format: z.enum(FORMATS).nullable(),
      genre: z.enum(GENRES).nullable(),
      favorite: z.boolean(),
      watched: z.boolean().nullable(),
    })
    .catch(NO_FILTERS),
  searchFilters: searchFiltersSchema.catch(NO_SEARCH_FILTERS),
  recentSearches: z.array(z.string()).catch([]),
});

export type Preferences = z.infer<typeof preferencesSchema>;
