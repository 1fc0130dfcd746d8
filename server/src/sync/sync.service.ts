import { Injectable } from '@nestjs/common';
import { MAX_BATCH_SIZE } from '../domain/limits.js';
import { type AppliedChanges, applyChanges } from './apply-changes.js';
import { formatCursor, isStaleCursor, parseCursor } from './cursor.js';
import { ItemEditionsService } from './item-editions.service.js';
import type { PushEntry } from './push-request.js';
import type { PullResponse, PushResponse, PushResult, SyncItem } from './sync.dto.js';
import { SyncRepository } from './sync.repository.js';
import type { ItemRow } from './sync.tables.js';

function getPushResult(entry: PushEntry, outcome: AppliedChanges): PushResult {
  const { id } = entry;
  if ('error' in entry) return { id, status: 'rejected', error: entry.error };

  const error = outcome.errorsByChange.get(entry.change);
  if (error) return { id, status: 'rejected', error };
  const isApplied = outcome.appliedMutationIds.has(entry.change.mutationId);
  return { id, status: isApplied ? 'applied' : 'superseded', error: null };
}

function toSyncItem({ userId: _userId, manualEdition: _edition, ...item }: ItemRow): SyncItem {
  return {
    ...item,
    addedAt: item.addedAt.toISOString(),
    updatedAt: item.updatedAt.toISOString(),
    deletedAt: item.deletedAt?.toISOString() ?? null,
  };
}

@Injectable()
export class SyncService {
  constructor(
    private readonly repository: SyncRepository,
    private readonly itemEditionsService: ItemEditionsService,
  ) {}

  async pushChanges(userId: string, entries: PushEntry[]): Promise<PushResponse> {
    const changes = entries.flatMap((entry) => ('change' in entry ? [entry.change] : []));
    const outcome = await this.repository.updateCollection(userId, (collection) =>
      applyChanges(collection, changes),
    );

    const pushedMutationIds = new Set(changes.map((change) => change.mutationId));
    const otherItems = outcome.items.filter((item) => !pushedMutationIds.has(item.mutationId));
    return {
      results: entries.map((entry) => getPushResult(entry, outcome)),
      items: outcome.items.map(toSyncItem),
      editions: await this.itemEditionsService.getEditions(otherItems),
    };
  }

  async pullChanges(userId: string, since?: string): Promise<PullResponse> {
    const cursor = since ? parseCursor(since) : null;
    const current = await this.repository.getCurrentCursor(userId);
    const isReset = cursor !== null && isStaleCursor(cursor, current);
    const afterVersion = cursor && !isReset ? cursor.version : 0;

    const rows = await this.repository.findChangedItems(userId, afterVersion, MAX_BATCH_SIZE + 1);
    const items = rows.slice(0, MAX_BATCH_SIZE);
    const version = items.at(-1)?.version ?? afterVersion;
    return {
      items: items.map(toSyncItem),
      editions: await this.itemEditionsService.getEditions(items),
      cursor: formatCursor({ epoch: current.epoch, version }),
      hasMore: rows.length > items.length,
      isReset,
    };
  }
}
