import { z } from 'zod';
import {
  editionSchema,
  formatSchema,
  genreSchema,
  idSchema,
  mediaTypeSchema,
} from '../catalog/catalog.dto.js';
import { normalizeBarcode } from '../domain/barcode.js';
import {
  MAX_INCLUDED_TITLE_COUNT,
  MAX_NOTES_LENGTH,
  MAX_PRICE_CENTS,
  MAX_QUANTITY,
  MAX_SEASON_NUMBER,
  MAX_TITLE_LENGTH,
  MAX_YEAR,
  MIN_YEAR,
} from '../domain/limits.js';
import { CONDITIONS, FORMATS, GENRES } from '../domain/vocabulary.js';
import { errorBodySchema } from '../http/api-error.js';
import { dateInputSchema, timestampInputSchema } from '../http/field-schemas.js';

/** PostgreSQL returns UUIDs in lower case, and the merge compares them as strings. */
const inputIdSchema = idSchema.toLowerCase();

/** Repairs what PostgreSQL cannot store, such as half an emoji cut by a field's length limit. */
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .overwrite((text) => text.toWellFormed().replaceAll('\0', ''));
}

const optionalNameSchema = createTextSchema(MAX_TITLE_LENGTH).nullable();

const manualEditionSchema = z
  .object({
    ean: z
      .string()
      .refine((code) => normalizeBarcode(code) !== null, 'must be a valid EAN or UPC-A barcode')
      .overwrite((code) => normalizeBarcode(code) ?? code)
      .nullable(),
    title: createTextSchema(MAX_TITLE_LENGTH).trim().min(1),
    editionName: optionalNameSchema,
    format: formatSchema,
    includedFormats: z.array(formatSchema).max(FORMATS.length),
    publisher: optionalNameSchema,
    region: optionalNameSchema,
    releaseDate: dateInputSchema.nullable(),
    mediaType: mediaTypeSchema,
    year: z.int().min(MIN_YEAR).max(MAX_YEAR).nullable(),
    genres: z.array(genreSchema).max(GENRES.length),
    includedTitles: z
      .array(
        z.object({
          titleId: inputIdSchema,
          seasonNumbers: z.array(z.int().min(0).max(MAX_SEASON_NUMBER)).max(MAX_SEASON_NUMBER + 1),
        }),
      )
      .max(MAX_INCLUDED_TITLE_COUNT),
  })
  .meta({ id: 'ManualEdition' });
export type ManualEdition = z.infer<typeof manualEditionSchema>;

const commonItemFields = {
  id: inputIdSchema,
  mutationId: inputIdSchema.describe('New for each edit, and unchanged in a retry.'),
  editionId: inputIdSchema,
  quantity: z.int().min(1).max(MAX_QUANTITY),
  condition: z.enum(CONDITIONS),
  purchasePrice: z
    .number()
    .min(0)
    .max(MAX_PRICE_CENTS / 100)
    .refine((price) => Number(price.toFixed(2)) === price, 'must have at most 2 decimals')
    .nullable()
    .describe('Euros.'),
  purchaseDate: dateInputSchema.nullable(),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  personalCoverKey: inputIdSchema.nullable(),
  favorite: z.boolean(),
  watched: z.boolean(),
};

export const itemChangeSchema = z
  .object({
    ...commonItemFields,
    manualEdition: manualEditionSchema.nullable().describe('Null for a catalog edition.'),
    addedAt: timestampInputSchema,
    updatedAt: timestampInputSchema,
    deletedAt: timestampInputSchema.nullable(),
  })
  .meta({ id: 'ItemChange' });

const syncItemSchema = z
  .object({
    ...commonItemFields,
    version: z.int(),
    addedAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
    deletedAt: z.iso.datetime().nullable(),
    replacedByItemId: idSchema
      .nullable()
      .describe('On a tombstone, the later item of the same edition that was kept.'),
  })
  .meta({ id: 'SyncItem' });
export type SyncItem = z.infer<typeof syncItemSchema>;

const pushResultSchema = z
  .object({
    id: z.string(),
    status: z.enum(['applied', 'superseded', 'rejected']),
    error: errorBodySchema.nullable().describe('invalid_item, unknown_edition or unknown_cover.'),
  })
  .meta({ id: 'PushResult' });
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushResponseSchema = z
  .object({
    results: z.array(pushResultSchema).describe('In the order of the request.'),
    items: z.array(syncItemSchema).describe('The current state of the pushed ids and editions.'),
    editions: z.array(editionSchema).describe('For the undeleted items that differ from the push.'),
  })
  .meta({ id: 'PushResponse' });
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({
  since: z.string().max(100).optional().describe('The `cursor` of the previous page.'),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullResponseSchema = z
  .object({
    items: z.array(syncItemSchema),
    editions: z.array(editionSchema).describe('The edition of each undeleted item.'),
    cursor: z.string(),
    hasMore: z.boolean(),
    isReset: z.boolean().describe('`since` was stale, so this page is the first of a full pull.'),
  })
  .meta({ id: 'PullResponse' });
export type PullResponse = z.infer<typeof pullResponseSchema>;
