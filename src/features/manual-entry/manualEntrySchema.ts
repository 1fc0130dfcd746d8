import { z } from 'zod';

import type { Edition, IncludedTitle, TitleSummary } from '../../api/types';
import { MAX_TITLE_LENGTH, MAX_YEAR, MIN_YEAR, normalizeBarcode } from '../../lib/domain';
import { itemSchema } from '../item-form/itemSchema';

export type LinkedTitle = IncludedTitle & Pick<TitleSummary, 'posterUrl'>;

const optionalText = z
  .string()
  .trim()
  .transform((text) => text || null);

export const barcodeSchema = z.string().transform(normalizeBarcode).pipe(z.string());

export const yearSchema = z
  .string()
  .regex(/^\d{4}$/)
  .transform(Number)
  .pipe(z.int().min(MIN_YEAR).max(MAX_YEAR));

export const manualEntrySchema = itemSchema.extend({
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  barcode: optionalText.pipe(barcodeSchema.nullable()),
  year: optionalText.pipe(yearSchema.nullable()),
  linkedTitles: z.array(z.custom<LinkedTitle>()),
});

export type ManualEntryInput = z.input<typeof manualEntrySchema>;
export type ManualEntryValues = z.output<typeof manualEntrySchema>;
export type ManualEditionInput = Pick<
  ManualEntryInput,
  'title' | 'barcode' | 'year' | 'linkedTitles'
>;

export function toLinkedTitle(summary: TitleSummary, seasonNumbers: number[] = []): LinkedTitle {
  const { id, title, originalTitle, year, mediaType, posterUrl } = summary;
  return { titleId: id, title, originalTitle, year, mediaType, posterUrl, seasonNumbers };
}

export function toManualEditionInput(edition: Edition): ManualEditionInput {
  return {
    title: edition.title,
    barcode: edition.ean ?? '',
    year: String(edition.year ?? ''),
    linkedTitles: edition.includedTitles.map((title, index) => ({
      ...title,
      posterUrl: index === 0 ? edition.coverUrl : null,
    })),
  };
}
