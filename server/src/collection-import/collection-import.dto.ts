import { z } from 'zod';
import {
  editionSchema,
  formatSchema,
  idSchema,
  includedTitleSchema,
  mediaTypeSchema,
  titleSummarySchema,
} from '../catalog/catalog.dto.js';
import { DATE_ORDERS } from '../csv/parse-date.js';
import { CONDITIONS } from '../domain/vocabulary.js';

export const importQuerySchema = z.object({
  fallbackFormat: formatSchema.optional().describe('The format of the rows that name none.'),
  dateOrder: z.enum(DATE_ORDERS).optional().describe('How to read 01/02/2024.'),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

const importReasonSchema = z
  .object({
    code: z.enum([
      'extra_cells',
      'missing_title',
      'missing_format',
      'not_owned',
      'not_a_video',
      'unsupported_format',
      'repeated_row',
      'unknown_barcode',
      'ambiguous_barcode',
      'unknown_title',
      'ambiguous_title',
      'year_mismatch',
      'invalid_barcode',
      'barcode_scientific_notation',
      'invalid_value',
      'ambiguous_date',
      'text_truncated',
    ]),
    column: z.string().nullable().describe('The header of the cell concerned, as in the file.'),
    value: z.string().nullable().describe('The start of that cell.'),
  })
  .meta({ id: 'ImportReason' });
export type ImportReason = z.infer<typeof importReasonSchema>;

const importedItemSchema = z
  .object({
    quantity: z.int(),
    condition: z.enum(CONDITIONS),
    purchasePriceCents: z.int().nullable(),
    purchaseDate: z.iso.date().nullable(),
    notes: z.string(),
    favorite: z.boolean(),
    watched: z.boolean(),
    addedAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'ImportedItem' });
export type ImportedItem = z.infer<typeof importedItemSchema>;

const importedEditionSchema = z
  .object({
    exportedId: idSchema.nullable().describe('Its id in the collection that was exported.'),
    title: z.string(),
    editionName: z.string().nullable(),
    publisher: z.string().nullable(),
    region: z.string().nullable(),
    ean: z.string().nullable(),
    format: formatSchema,
    includedFormats: z.array(formatSchema),
    year: z.int().nullable(),
    mediaType: mediaTypeSchema,
    includedTitles: z.array(includedTitleSchema),
  })
  .meta({ id: 'ImportedEdition' });
export type ImportedEdition = z.infer<typeof importedEditionSchema>;

const importRowSchema = z
  .object({
    line: z.int(),
    title: z.string().nullable(),
    outcome: z.enum(['matched', 'manual', 'duplicate', 'skipped', 'rejected']),
    reasons: z.array(importReasonSchema),
    item: importedItemSchema.nullable().describe('Set when matched or manual.'),
    editionId: idSchema.nullable().describe('Set when matched: one of `editions`.'),
    matchedBy: z.enum(['id', 'barcode', 'title']).nullable().describe('Set when matched.'),
    manualEdition: importedEditionSchema.nullable().describe('Set when manual.'),
    duplicateOfLine: z.int().nullable(),
    candidateTitleIds: z.array(idSchema).describe('The `titles` that an unlinked row may be.'),
    seasonNumbers: z.array(z.int()).describe('The seasons to link with a candidate series.'),
  })
  .meta({ id: 'ImportRow' });
export type ImportRow = z.infer<typeof importRowSchema>;

export const importPreviewSchema = z
  .object({
    hasBarcodeColumn: z.boolean(),
    hasFormatColumn: z.boolean(),
    ambiguousDate: z
      .string()
      .nullable()
      .describe('A date that was left out because it reads both ways: send `dateOrder`.'),
    rows: z.array(importRowSchema),
    editions: z.array(editionSchema),
    titles: z.array(titleSummarySchema).describe('The linked and candidate titles of manual rows.'),
  })
  .meta({ id: 'ImportPreview' });
export type ImportPreview = z.infer<typeof importPreviewSchema>;
