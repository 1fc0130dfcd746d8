import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, NetworkError } from '../../api/errors';
import { getRetryDelayMs } from '../../lib/backoff';
import type { Session } from '../../state/session';
import type { AccountRuntime } from '../auth/accountRuntime';
import { getAuthHeaders, isTokenRefusal } from '../auth/authRequests';
import { revokeEndedTokens } from '../auth/endedTokens';
import { endRefusedSession, renewSessionIfDue } from '../auth/sessionLifecycle';
import { syncCollection } from './syncCollection';
import type { Rejection } from './syncRun';

/** Several quick edits go out in one push. */
const EDIT_DEBOUNCE_MS = 400;

export interface SyncStatus {
  isSyncing: boolean;
  /** The items sent and received so far by the running sync. */
  transferredItemCount: number;
  /** Why the last sync will be retried: it did not finish, or photos are left to upload. */
  failure: 'request' | 'upload' | null;
  rejections: Rejection[];
}

const INITIAL_STATUS: SyncStatus = {
  isSyncing: false,
  transferredItemCount: 0,
  failure: null,
  rejections: [],
};

export interface SyncEngine {
  statusStore: StoreApi<SyncStatus>;
  /** Resolves when a sync that started after this call has ended. It never rejects. */
  synchronize(): Promise<void>;
  /** Syncs now, after edits, at sign-in, on reconnect and after a failure. Returns its stop function. */
  start(): () => void;
}

export function createSyncEngine(runtime: AccountRuntime): SyncEngine {
  const { services, api, database, sessionStore, connectivityStore } = runtime;
  const statusStore = createStore<SyncStatus>(() => INITIAL_STATUS);
  const mutex = new Mutex();
  let queuedSync: Promise<void> | null = null;
  let controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStarted = false;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (isStarted) timer = setTimeout(synchronize, delayMs);
  }

  function addProgress(itemCount: number): void {
    statusStore.setState((status) => ({
      transferredItemCount: status.transferredItemCount + itemCount,
    }));
  }

  async function syncAccount(session: Session, signal: AbortSignal): Promise<Partial<SyncStatus>> {
    try {
      const { token } = await renewSessionIfDue(runtime, session, signal);
      const { rejections, hasFailedUploads } = await syncCollection({
        api,
        database,
        services,
        userId: session.account.id,
        headers: getAuthHeaders(token),
        signal,
        onProgress: addProgress,
      });
      return { rejections, failure: hasFailedUploads ? 'upload' : null };
    } catch (error) {
      if (signal.aborted) return {};
      if (isTokenRefusal(error)) await endRefusedSession(runtime);
      else if (!(error instanceof NetworkError || error instanceof ApiError)) {
        services.crashReporter.reportError(error, 'syncCollection');
      }
      return { failure: 'request' };
    }
  }

  async function runQueuedSync(): Promise<void> {
    queuedSync = null;
    const { session } = sessionStore.getState();
    const { signal } = controller;
    if (session === null || !connectivityStore.getState().isOnline) return;

    clearTimeout(timer);
    statusStore.setState({ isSyncing: true, transferredItemCount: 0 });
    const status = await syncAccount(session, signal);
    if (signal.aborted) return;

    statusStore.setState({ ...status, isSyncing: false });
    failureCount = status.failure ? failureCount + 1 : 0;
    if (status.failure) scheduleSync(getRetryDelayMs(failureCount));
  }

  function synchronize(): Promise<void> {
    queuedSync ??= mutex.runExclusive(runQueuedSync);
    return queuedSync;
  }

  function cancelSync(): void {
    controller.abort();
    controller = new AbortController();
    clearTimeout(timer);
    failureCount = 0;
    statusStore.setState(INITIAL_STATUS);
  }

  function contactServer(): void {
    void revokeEndedTokens(runtime);
    void synchronize();
  }

  function start(): () => void {
    const unsubscribeFunctions = [
      database.subscribe((source) => {
        if (source === 'edit' && sessionStore.getState().session) scheduleSync(EDIT_DEBOUNCE_MS);
      }),
      connectivityStore.subscribe(({ isOnline }, previous) => {
        if (isOnline && !previous.isOnline) contactServer();
      }),
      sessionStore.subscribe(({ session }, previous) => {
        if (session?.account.id === previous.session?.account.id) return;
        cancelSync();
        contactServer();
      }),
    ];
    isStarted = true;
    contactServer();
    return () => {
      isStarted = false;
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      cancelSync();
    };
  }

  return { statusStore, synchronize, start };
}
