import { z } from 'zod';

import type { ItemFields } from '../../database/collectionItem';
import {
  CONDITIONS,
  type Format,
  FORMATS,
  MAX_NOTES_LENGTH,
  MAX_PRICE_CENTS,
  MAX_QUANTITY,
} from '../../lib/domain';

/** Euros with an optional thousands space, then cents after a comma, a point or "€" ("12€50"). */
const PRICE = /^(\d\s\d{3}|\d*)(?:[.,€](\d{0,2}))?$/;

/** Returns the price in cents, null for an empty text, and NaN for a text that is not a price. */
export function parsePriceCents(text: string): number | null {
  if (text.trim() === '') return null;
  const amount = text.trim().replace(/^€\s*|\s*(?:€|eur|euros?)$/gi, '');
  const [, euros = '', cents = ''] = PRICE.exec(amount) ?? [];
  if (euros === '' && cents === '') return NaN;
  return Number(euros.replace(/\s/, '')) * 100 + Number(cents.padEnd(2, '0'));
}

/** The rules of the Add Sheet and the Edit Form. Each field has one error text, in its component. */
export const itemSchema = z.object({
  format: z.enum(FORMATS).nullable().pipe(z.enum(FORMATS)),
  condition: z.enum(CONDITIONS),
  purchasePriceCents: z
    .string()
    .transform(parsePriceCents)
    .pipe(z.int().max(MAX_PRICE_CENTS).nullable()),
  purchaseDate: z.iso.date().nullable(),
  quantity: z
    .string()
    .trim()
    .regex(/^\d+$/)
    .transform(Number)
    .pipe(z.int().min(1).max(MAX_QUANTITY)),
  notes: z.string().trim().max(MAX_NOTES_LENGTH),
  watched: z.boolean(),
  photoUri: z.string().nullable(),
});

export type ItemInput = z.input<typeof itemSchema>;
export type ItemValues = z.output<typeof itemSchema>;

export function toItemInput(
  fields: ItemFields,
  {
    format,
    photoUri,
    language,
  }: { format: Format | null; photoUri: string | null; language: string },
): ItemInput {
  const { condition, purchasePriceCents, purchaseDate, quantity, notes, watched } = fields;
  const price = purchasePriceCents === null ? '' : (purchasePriceCents / 100).toFixed(2);
  return {
    format,
    condition,
    purchasePriceCents: language === 'fr' ? price.replace('.', ',') : price,
    purchaseDate,
    quantity: String(quantity),
    notes,
    watched,
    photoUri,
  };
}

export function toItemFields(values: ItemValues): Partial<ItemFields> {
  const { condition, purchasePriceCents, purchaseDate, quantity, notes, watched } = values;
  return { condition, purchasePriceCents, purchaseDate, quantity, notes, watched };
}
