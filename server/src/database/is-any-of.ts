import { type Column, type SQL, sql } from 'drizzle-orm';

/** Sends `values` as one array. `inArray` binds each one, and a statement has 65,535 parameters. */
export function isAnyOf(column: Column | SQL, values: string[]): SQL {
  return sql`${column} = ANY(${sql.param(values)})`;
}
