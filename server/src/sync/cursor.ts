import { HttpStatus } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';

export interface Cursor {
  epoch: string;
  version: number;
}

export function formatCursor({ epoch, version }: Cursor): string {
  return `${epoch}.${version}`;
}

export function parseCursor(text: string): Cursor {
  const [, epoch, version] = text.match(/^([0-9a-f-]{36})\.(\d{1,15})$/) ?? [];
  if (epoch && version) return { epoch, version: Number(version) };
  const message = `since must be the cursor of an earlier pull, received "${text}"`;
  throw new ApiError(HttpStatus.BAD_REQUEST, 'invalid_cursor', message);
}

/** A version past the counter can only come from before a restore, even if the epoch was kept. */
export function isStaleCursor(cursor: Cursor, current: Cursor): boolean {
  return cursor.epoch !== current.epoch || cursor.version > current.version;
}
