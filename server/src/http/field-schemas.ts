import { z } from 'zod';

const MIN_TIME = Date.UTC(1000, 0);
const MAX_TIME = Date.UTC(9999, 0);
const RANGE_MESSAGE = 'must be in the years 1000 to 9998';

/** ISO 8601 allows years, such as 0000, that PostgreSQL or its driver cannot round-trip. */
function isStorableDate(value: string): boolean {
  const time = Date.parse(value);
  return time >= MIN_TIME && time < MAX_TIME;
}

export const dateInputSchema = z.iso.date().refine(isStorableDate, RANGE_MESSAGE);

export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .refine(isStorableDate, RANGE_MESSAGE)
  .transform((value) => new Date(value));
