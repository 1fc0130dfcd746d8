import { splitIntoChunks } from '../lib/arrays';
import type { SqlStatement, SqlValue } from '../services/storage';
import type { Database } from './database';

const MAX_PARAMETER_COUNT = 999;

function buildPlaceholders(count: number): string {
  return `(${Array.from({ length: count }, () => '?').join(', ')})`;
}

/**
 * Returns the fewest multi-row statements that insert `rows`, whose keys are column names.
 * `command` is the statement's start, such as `INSERT INTO editions`.
 */
export function buildInserts(command: string, rows: Record<string, SqlValue>[]): SqlStatement[] {
  if (rows[0] === undefined) return [];
  const columns = Object.keys(rows[0]);
  const rowPlaceholders = buildPlaceholders(columns.length);
  return splitIntoChunks(rows, Math.floor(MAX_PARAMETER_COUNT / columns.length)).map((chunk) => ({
    sql: `${command} (${columns.join(', ')}) VALUES ${chunk.map(() => rowPlaceholders).join(', ')}`,
    params: chunk.flatMap((row) => columns.map((column) => row[column] ?? null)),
  }));
}

/** Returns `sql`, which ends with `IN`, once for each list of `values` that fits a statement. */
export function buildInStatements(
  sql: string,
  values: readonly string[],
): { sql: string; params: string[] }[] {
  return splitIntoChunks(values, MAX_PARAMETER_COUNT).map((chunk) => ({
    sql: `${sql} ${buildPlaceholders(chunk.length)}`,
    params: chunk,
  }));
}

/** Runs a SELECT that ends with `IN` for any number of `values`. */
export async function queryIn<Row>(
  database: Database,
  sql: string,
  values: readonly string[],
): Promise<Row[]> {
  const results = await Promise.all(
    buildInStatements(sql, values).map((statement) =>
      database.query<Row>(statement.sql, statement.params),
    ),
  );
  return results.flat();
}
