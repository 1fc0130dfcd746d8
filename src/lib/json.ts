import type { z } from 'zod';

/** Returns null when `text` is missing, is not JSON, or does not match `schema`. */
export function parseJsonAs<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}
