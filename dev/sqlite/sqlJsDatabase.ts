import type { Database } from 'sql.js';
import type { SqlDatabase, SqlStatement, SqlValue } from '../../src/services/storage';

const MAX_PARAMETER_COUNT = 999;

/** sql.js is a recent SQLite, so it would accept syntax that fails on the oldest Android. */
const SYNTAX_AFTER_SQLITE_3_9 =
  /\b(DO\s+(UPDATE|NOTHING)|RETURNING|OVER\s*\(|FILTER\s*\(|NULLS\s+(FIRST|LAST)|IIF\s*\(|JSON_\w+\s*\(|FTS5|(RENAME|DROP)\s+COLUMN)/i;

function assertAndroidSupport({ sql, params = [] }: SqlStatement): void {
  if (params.length > MAX_PARAMETER_COUNT) {
    throw new Error(
      `params must have at most ${MAX_PARAMETER_COUNT} values, received ${params.length}`,
    );
  }
  const syntax = SYNTAX_AFTER_SQLITE_3_9.exec(sql);
  if (syntax) throw new Error(`sql must run on SQLite 3.9, which lacks "${syntax[0]}"`);
}

function selectRows<Row>(engine: Database, sql: string, params: SqlValue[]): Row[] {
  const statement = engine.prepare(sql, params);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

function runTransaction(engine: Database, statements: SqlStatement[]): void {
  engine.run('BEGIN');
  try {
    // With a parameter array sql.js runs only the first statement of `sql`, as Android does.
    for (const { sql, params = [] } of statements) engine.run(sql, params);
    engine.run('COMMIT');
  } catch (error) {
    engine.run('ROLLBACK');
    throw error;
  }
}

/** Adapts sql.js to SqlDatabase with Android's restrictions, for tests, benchmarks and the preview. */
export function createSqlJsDatabase(engine: Database): SqlDatabase {
  return {
    async query<Row>(sql: string, params: (string | number)[] = []): Promise<Row[]> {
      assertAndroidSupport({ sql, params });
      const stringParams = params.map((value) => String(value ?? ''));
      return selectRows<Row>(engine, sql, stringParams);
    },
    async executeBatch(statements): Promise<void> {
      statements.forEach(assertAndroidSupport);
      runTransaction(engine, statements);
    },
  };
}
