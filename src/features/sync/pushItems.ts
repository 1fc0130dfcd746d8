import { callApi } from '../../api/client';
import type { OwnedItem } from '../../database/collectionItem';
import { buildClearCoverKey } from '../../database/coverTransfers';
import { findPushableItems } from '../../database/syncItems';
import { MAX_BATCH_SIZE } from '../../lib/domain';
import type { SqlStatement } from '../../services/storage';
import { buildServerItemWrites } from './buildServerItemWrites';
import { toItemChange, toServerItems } from './itemMapping';
import { type Rejection, runUnlessAborted, SYNC_TIMEOUT_MS, type SyncRun } from './syncRun';

/** Returns the rejections by mutation id. */
async function pushBatch(run: SyncRun, items: OwnedItem[]): Promise<Map<string, Rejection>> {
  const { api, headers, database } = run;
  const body = { items: items.map(toItemChange) };
  const reply = await callApi((signal) => api.POST('/sync/push', { body, headers, signal }), {
    signal: run.signal,
    timeoutMs: SYNC_TIMEOUT_MS,
  });

  const outcomes = new Map<string, 'applied' | 'superseded'>();
  const rejections = new Map<string, Rejection>();
  const coverWrites: SqlStatement[] = [];
  const returnedIds = new Set(reply.items.map((item) => item.id));
  for (const [index, { id, mutationId, personalCoverKey }] of items.entries()) {
    const result = reply.results[index];
    if (result && result.status !== 'rejected' && returnedIds.has(id)) {
      outcomes.set(mutationId, result.status);
      continue;
    }
    const code = result?.error?.code ?? 'unanswered';
    rejections.set(mutationId, { itemId: id, code });
    // With no key, the next pass uploads the photo again, or pushes the item without one.
    if (code === 'unknown_cover') coverWrites.push(buildClearCoverKey(id, personalCoverKey));
  }

  await runUnlessAborted(run, async () => {
    const itemWrites = await buildServerItemWrites(run, toServerItems(reply), outcomes);
    await database.write([...itemWrites, ...coverWrites], 'download');
  });
  run.onProgress(items.length);
  return rejections;
}

/** Pushes batches until only rejected items are pending, and returns their rejections. */
export async function pushItems(run: SyncRun): Promise<Rejection[]> {
  const rejections = new Map<string, Rejection>();
  for (;;) {
    const limit = MAX_BATCH_SIZE + rejections.size;
    const batch = (await findPushableItems(run.database, run.userId, limit))
      .filter((item) => !rejections.has(item.mutationId))
      .slice(0, MAX_BATCH_SIZE);
    if (batch.length === 0) return [...rejections.values()];

    for (const [mutationId, rejection] of await pushBatch(run, batch)) {
      rejections.set(mutationId, rejection);
    }
  }
}
