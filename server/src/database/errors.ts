import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const NETWORK_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
]);
// SQLSTATE classes: connection, authorization, missing database, resources, shutdown or timeout.
// 25P03 is the idle transaction timeout.
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|53|57|25P03)/;
// pg gives these errors no code.
const CONNECTION_LOST_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** Drizzle's wrapper quotes the query's parameters, which can be secrets or users' text. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isConnectionError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  if ('code' in error && NETWORK_ERROR_CODES.has(String(error.code))) return true;
  return CONNECTION_LOST_MESSAGE.test(error.message);
}
