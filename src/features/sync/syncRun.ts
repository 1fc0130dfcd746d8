import type { ApiClient } from '../../api/client';
import type { Database } from '../../database/database';
import type { AppServices } from '../../services/types';

/** A full batch on a slow connection takes longer than the default timeout allows. */
export const SYNC_TIMEOUT_MS = 60_000;

/** An item that stays pending because the server refused it or its photo. */
export interface Rejection {
  itemId: string;
  /** The API's error code. */
  code: string;
}

/** What the steps of one sync share. */
export interface SyncRun {
  api: ApiClient;
  database: Database;
  services: Pick<AppServices, 'apiUrl' | 'fileStorage' | 'fileTransfer'>;
  userId: string;
  headers: Record<string, string>;
  /** Aborted when the account signs out. */
  signal: AbortSignal;
  /** Called after each batch or page with its number of items. */
  onProgress: (itemCount: number) => void;
}

/** Runs `task` under the database lock, so that a late reply writes nothing after a sign-out. */
export function runUnlessAborted<Result>(
  { database, signal }: Pick<SyncRun, 'database' | 'signal'>,
  task: () => Promise<Result>,
): Promise<Result> {
  return database.runExclusive(() => {
    if (signal.aborted) throw new Error('signal was aborted before the sync could write');
    return task();
  });
}
