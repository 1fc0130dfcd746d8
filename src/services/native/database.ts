import SQLite, { type SQLError, type SQLiteDatabase } from 'react-native-sqlite-storage';

import type { SqlDatabase, SqlStatement } from '../storage';
import { runOnce } from './runOnce';

/** The library reports failures as plain objects, which have no stack trace. */
function convertToError(failure: SQLError): Error {
  return new Error(`SQLite failed: ${failure.message}`);
}

// The library's promise mode resolves `openDatabase` before the file is open and hides its
// failure, so this adapter uses the callbacks.
function openConnection(fileName: string): Promise<SQLiteDatabase> {
  return new Promise((resolve, reject) => {
    // On iOS, the default location is excluded from backups.
    SQLite.openDatabase({ name: fileName, location: 'default' }, resolve, (failure) =>
      reject(convertToError(failure)),
    );
  });
}

/** The library runs transactions one at a time, so a query never sees part of a batch. */
export function createDatabase(fileName: string): SqlDatabase {
  const getConnection = runOnce(() => openConnection(fileName));

  return {
    async query<Row>(sql: string, params: (string | number)[] = []): Promise<Row[]> {
      const connection = await getConnection();
      return new Promise((resolve, reject) => {
        connection.readTransaction(
          (transaction) =>
            transaction.executeSql(sql, params, (_, resultSet) => resolve(resultSet.rows.raw())),
          (failure) => reject(convertToError(failure)),
        );
      });
    },

    async executeBatch(statements: SqlStatement[]): Promise<void> {
      const connection = await getConnection();
      return new Promise((resolve, reject) => {
        connection.transaction(
          (transaction) => {
            // Statements queued in the same tick cross to native code in one call.
            for (const { sql, params } of statements) {
              void transaction.executeSql(sql, params);
            }
          },
          (failure) => reject(convertToError(failure)),
          () => resolve(),
        );
      });
    },
  };
}
