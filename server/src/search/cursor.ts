import { HttpStatus } from '@nestjs/common';
import { z } from 'zod';
import { idSchema } from '../catalog/catalog.dto.js';
import { MAX_TITLE_LENGTH } from '../domain/limits.js';
import { ApiError } from '../http/api-error.js';

/** The last row of a page, in the sort order of results, and the query that produced it. */
const cursorSchema = z.object({
  isExact: z.boolean(),
  popularity: z.number(),
  id: idSchema,
  correctedQuery: z
    .string()
    .max(2 * MAX_TITLE_LENGTH)
    .nullable(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(text: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    const message = 'cursor must be the nextCursor of a previous page';
    throw new ApiError(HttpStatus.BAD_REQUEST, 'invalid_cursor', message);
  }
}
