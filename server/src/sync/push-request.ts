import { z } from 'zod';
import { MAX_BATCH_SIZE } from '../domain/limits.js';
import type { ErrorBody } from '../http/api-error.js';
import { itemChangeSchema } from './sync.dto.js';
import type { ItemState } from './sync.tables.js';

const MAX_REPORTED_ISSUE_COUNT = 5;

export type PushEntry = { id: string; change: ItemState } | { id: string; error: ErrorBody };

function parseEntry(item: { id: string }): PushEntry {
  const { data, error } = itemChangeSchema.safeParse(item);
  if (data) return { id: item.id, change: { ...data, replacedByItemId: null } };

  const message = error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.')}: ${issue.message}`)
    .join('; ');
  return { id: item.id, error: { code: 'invalid_item', message } };
}

const documentedSchema = z
  .object({ items: z.array(itemChangeSchema).max(MAX_BATCH_SIZE) })
  .meta({ id: 'PushRequest' });

const entriesSchema = z
  .object({ items: z.array(z.looseObject({ id: z.string().max(100) })).max(MAX_BATCH_SIZE) })
  .transform(({ items }) => items.map(parseEntry));

/**
 * A Standard Schema that OpenAPI shows as a list of ItemChange, and that validates into one
 * PushEntry for each item, so that an invalid item does not fail the request.
 */
export const pushRequestSchema = {
  '~standard': {
    ...entriesSchema['~standard'],
    jsonSchema: documentedSchema['~standard'].jsonSchema,
  },
};
