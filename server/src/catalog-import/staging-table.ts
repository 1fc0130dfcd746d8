import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

type CopyValue = string | number | null | readonly (string | number)[];

/** A temporary table. `columnTypes` has the SQL type of each field of its rows. */
export interface StagingTable<Row> {
  name: string;
  columnTypes: Record<keyof Row, string>;
}

const COPY_CHUNK_LENGTH = 64 * 1024;
const FETCH_ROW_COUNT = 5000;
const COPY_ESCAPES: Record<string, string> = {
  '\\': '\\\\',
  '\t': '\\t',
  '\n': '\\n',
  '\r': '\\r',
};

function formatCopyValue(value: CopyValue): string {
  if (value === null) return '\\N';
  if (typeof value === 'number') return String(value);
  const text = typeof value === 'string' ? value : `{${JSON.stringify(value).slice(1, -1)}}`;
  if (!/[\\\t\n\r]/.test(text)) return text;
  return text.replace(/[\\\t\n\r]/g, (character) => COPY_ESCAPES[character] ?? character);
}

export async function createStagingTable<Row>(
  client: pg.ClientBase,
  table: StagingTable<Row>,
): Promise<void> {
  const columns = Object.entries<string>(table.columnTypes).map((column) => column.join(' '));
  await client.query(`CREATE TEMPORARY TABLE ${table.name} (${columns.join()}) ON COMMIT DROP`);
}

export async function copyRows<Row extends Record<keyof Row, CopyValue>>(
  client: pg.ClientBase,
  table: StagingTable<Row>,
  rows: AsyncIterable<Row> | Iterable<Row>,
): Promise<void> {
  const columns = Object.keys(table.columnTypes) as (keyof Row)[];
  async function* formatChunks(): AsyncGenerator<string> {
    let chunk = '';
    for await (const row of rows) {
      chunk += `${columns.map((column) => formatCopyValue(row[column])).join('\t')}\n`;
      if (chunk.length < COPY_CHUNK_LENGTH) continue;
      yield chunk;
      chunk = '';
    }
    if (chunk !== '') yield chunk;
  }
  const copy = client.query(copyFrom(`COPY ${table.name} (${columns.join()}) FROM STDIN`));
  await pipeline(formatChunks(), copy);
}

/** Yields the rows of `query` in batches. Statements run between batches do not affect them. */
export async function* fetchBatches<Row extends pg.QueryResultRow>(
  client: pg.ClientBase,
  query: string,
): AsyncGenerator<Row[]> {
  await client.query(`DECLARE batches NO SCROLL CURSOR FOR ${query}`);
  for (;;) {
    const { rows } = await client.query<Row>(`FETCH ${FETCH_ROW_COUNT} FROM batches`);
    if (rows.length === 0) break;
    yield rows;
  }
  await client.query('CLOSE batches');
}

/**
 * Sets each column of `assignments` to its SQL expression, in the rows of `table` (alias `stored`)
 * that share an `id` with a row of `source` (alias `staged`). Lists the changed rows in the
 * temporary table `updated_ids`.
 */
export async function updateChangedRows(
  client: pg.ClientBase,
  table: string,
  source: string,
  assignments: Record<string, string>,
): Promise<void> {
  const columns = Object.keys(assignments);
  const values = Object.values(assignments).join();
  await client.query(`
    CREATE TEMPORARY TABLE updated_ids (id uuid) ON COMMIT DROP;
    WITH updated AS (
      UPDATE ${table} stored SET (${columns.join()}) = (${values})
      FROM ${source} staged
      WHERE staged.id = stored.id
        AND (${columns.map((column) => `stored.${column}`).join()}) IS DISTINCT FROM (${values})
      RETURNING stored.id
    )
    INSERT INTO updated_ids TABLE updated`);
}

/** Returns assignments under which an empty cell keeps the stored value. */
export function assignUnlessEmpty(columns: readonly string[]): Record<string, string> {
  return Object.fromEntries(
    columns.map((column) => [column, `coalesce(staged.${column}, stored.${column})`]),
  );
}

/** `source` is what follows FROM: a table, with or without a WHERE clause. */
export async function countRows(client: pg.ClientBase, source: string): Promise<number> {
  const { rows } = await client.query<{ count: string }>(`SELECT count(*) FROM ${source}`);
  return Number(rows[0]?.count);
}
