import { callApi } from '../../api/client';
import type { Schemas } from '../../api/types';
import { buildSaveCursor, getCursor } from '../../database/accounts';
import { buildResendItems, findDeferredItems } from '../../database/syncItems';
import { buildServerItemWrites } from './buildServerItemWrites';
import { toServerItems } from './itemMapping';
import { runUnlessAborted, SYNC_TIMEOUT_MS, type SyncRun } from './syncRun';

type PullPage = Schemas['PullResponse'];

/** The items and the cursor commit together, so an interrupted pull resumes at the next page. */
async function storePage(run: SyncRun, page: PullPage): Promise<void> {
  const { database, userId } = run;
  if (page.isReset) await database.write(buildResendItems(userId), 'download');

  // A deferred copy is known to be current only once no page can replace it.
  const deferredItems = page.hasMore ? [] : await findDeferredItems(database, userId);
  const itemsById = new Map(
    [...deferredItems, ...toServerItems(page)].map((item) => [item.id, item]),
  );
  const itemWrites = await buildServerItemWrites(run, [...itemsById.values()]);
  const syncedAt = page.hasMore ? null : new Date().toISOString();
  await database.write([...itemWrites, buildSaveCursor(userId, page.cursor, syncedAt)], 'download');
}

export async function pullPage(run: SyncRun): Promise<Pick<PullPage, 'hasMore' | 'isReset'>> {
  const { api, headers, database, userId } = run;
  const params = { query: { since: (await getCursor(database, userId)) ?? undefined } };
  const page = await callApi((signal) => api.GET('/sync/pull', { params, headers, signal }), {
    signal: run.signal,
    timeoutMs: SYNC_TIMEOUT_MS,
  });
  await runUnlessAborted(run, () => storePage(run, page));
  run.onProgress(page.items.length);
  return page;
}

/** `isReset` means that the server was restored from a backup, and every item is pending again. */
export async function pullItems(run: SyncRun): Promise<{ isReset: boolean }> {
  let isReset = false;
  for (;;) {
    const page = await pullPage(run);
    isReset ||= page.isReset;
    if (!page.hasMore) return { isReset };
  }
}
