export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/**
 * The oldest supported Android ships SQLite 3.9: no UPSERT, RETURNING, row values, window
 * functions, JSON functions or FTS5, and at most 999 parameters in a statement.
 */
export interface SqlDatabase {
  /** Runs one SELECT. Android binds its parameters as strings, so they cannot be null. */
  query<Row>(sql: string, params?: (string | number)[]): Promise<Row[]>;
  /** Runs the statements in one transaction, and rolls all of them back if one fails. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
