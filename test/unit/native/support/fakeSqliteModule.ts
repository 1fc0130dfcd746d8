import type { Database, SqlValue } from 'sql.js';

type Callback = (result?: unknown) => void;

interface NativeStatement {
  sql: string;
  params: SqlValue[];
}

function executeStatement(engine: Database, { sql, params }: NativeStatement) {
  try {
    const statement = engine.prepare(sql, params);
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return { type: 'success', result: { rows } };
  } catch (error) {
    return { type: 'error', result: { message: String(error) } };
  }
}

/** The native half of react-native-sqlite-storage, so that tests run its real JavaScript half. */
export function createFakeSqliteModule(engine: Database) {
  return {
    open: jest.fn((_options: unknown, onSuccess: Callback, _onError: Callback) => {
      setImmediate(onSuccess);
    }),
    backgroundExecuteSqlBatch: jest.fn(
      ({ executes }: { executes: NativeStatement[] }, onSuccess: Callback) => {
        const results = executes.map((statement) => executeStatement(engine, statement));
        setImmediate(() => onSuccess(results));
      },
    ),
  };
}
