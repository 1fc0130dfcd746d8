import type { Logger } from '@nestjs/common';
import { unwrapQueryError } from '../database/errors.js';

/** Logs the stack only: a database error's other fields can quote the values of a row. */
export function logError(logger: Logger, code: string, error: unknown): void {
  const cause = unwrapQueryError(error);
  logger.error({ code, stack: cause instanceof Error ? cause.stack : null });
}
