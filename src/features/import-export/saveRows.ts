import { v4 as createUuid } from 'uuid';

import type { ApiClient } from '../../api/client';
import type { Edition } from '../../api/types';
import type { OwnedItem } from '../../database/collectionItem';
import type { Database } from '../../database/database';
import { buildSaveEditions } from '../../database/editions';
import { createItem } from '../../database/itemEdits';
import { buildSaveItems } from '../../database/itemRows';
import { getSignedInUserId } from '../../database/signedInAccount';
import { findStoredTitles, type StoredTitle } from '../../database/titles';
import { removeDuplicates } from '../../lib/arrays';
import type { SqlStatement } from '../../services/storage';
import { downloadTitles } from '../ownership/titleCache';
import { loadSameItemFinder } from './checkRows';
import type { DraftRow } from './draftRows';
import { type BatchOptions, mapInBatches } from './mapInBatches';
import { isAdded, type PlannedRow } from './planRows';

/**
 * About 5,000 titles. Ids are random, so each transaction rewrites most index pages: one for each
 * request would make a large import cost more for each row than a small one.
 */
const MAX_PENDING_STATEMENT_COUNT = 600;

/** The signal has no effect from `committing` on. */
export interface ImportProgress {
  stage: 'downloading' | 'preparing' | 'committing';
  fraction: number;
}

interface SaveOptions {
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
}

interface Stores {
  api: ApiClient;
  database: Database;
}

function listTitleIds(rows: DraftRow[]): string[] {
  return removeDuplicates(
    rows.flatMap((row) => row.edition?.includedTitles.map((title) => title.titleId) ?? []),
  );
}

async function storeTitles(
  { api, database }: Stores,
  ids: string[],
  options: BatchOptions,
): Promise<void> {
  const pendingStatements: SqlStatement[] = [];
  const bufferedDatabase: Database = {
    ...database,
    write: async (statements) => void pendingStatements.push(...statements),
  };
  const flushStatements = (): Promise<void> =>
    database.write(pendingStatements.splice(0), 'download');

  async function downloadBatch(batch: string[]): Promise<string[]> {
    const storedTitles = await findStoredTitles(database, batch);
    const missingIds = batch.filter((id) => !storedTitles.has(id));
    await downloadTitles({ api, database: bufferedDatabase, signal: options.signal }, missingIds);
    if (pendingStatements.length >= MAX_PENDING_STATEMENT_COUNT) await flushStatements();
    return missingIds;
  }

  await mapInBatches(ids, downloadBatch, options);
  await flushStatements();
}

function completeManualEdition(
  draft: Edition,
  titlesById: Map<string, StoredTitle>,
  ownerId: string | null,
): Edition {
  const titles = draft.includedTitles.map(({ titleId }) => titlesById.get(titleId));
  return {
    ...draft,
    // An exported id may belong to another account, or to a deleted item.
    id: createUuid(),
    ownerId,
    tmdbId: titles[0]?.tmdbId ?? null,
    genres: removeDuplicates(titles.flatMap((title) => title?.genres ?? [])),
  };
}

async function createItems(
  database: Database,
  rows: DraftRow[],
  userId: string | null,
): Promise<OwnedItem[]> {
  const manualRows = rows.filter((row) => row.edition?.source === 'manual');
  const titlesById = await findStoredTitles(database, listTitleIds(manualRows));
  return rows.flatMap(({ edition, source }) => {
    if (edition === null || source.item === null) return [];
    const { addedAt, ...fields } = source.item;
    const isManual = edition.source === 'manual';
    const savedEdition = isManual ? completeManualEdition(edition, titlesById, userId) : edition;
    const item = createItem(savedEdition, fields, userId);
    return { ...item, addedAt: addedAt ?? item.addedAt };
  });
}

/**
 * Adds the planned rows in one transaction and returns their items. Their titles are stored first,
 * so the owned check knows the other editions, with no network, as soon as the items exist.
 */
export async function saveRows(
  stores: Stores,
  plannedRows: PlannedRow[],
  { signal, onProgress }: SaveOptions = {},
): Promise<OwnedItem[]> {
  const { database } = stores;
  const rows = plannedRows.filter(isAdded);
  const getStageOptions = (stage: ImportProgress['stage']): BatchOptions => ({
    signal,
    onProgress: (fraction) => onProgress?.({ stage, fraction }),
  });
  await storeTitles(stores, listTitleIds(rows), getStageOptions('downloading'));

  return database.runExclusive(async () => {
    // A sync may have added some of these editions since the preview.
    const findSameItem = await loadSameItemFinder(database, plannedRows);
    const userId = await getSignedInUserId(database);
    const items: OwnedItem[] = [];
    const statements = await mapInBatches(
      rows,
      async (batch) => {
        const newRows = batch.filter((row) => findSameItem(row) === undefined);
        const newItems = await createItems(database, newRows, userId);
        items.push(...newItems);
        const editions = newItems.map((item) => item.edition);
        return [...buildSaveEditions(editions), ...buildSaveItems(newItems)];
      },
      getStageOptions('preparing'),
    );
    onProgress?.({ stage: 'committing', fraction: 1 });
    await database.write(statements, 'edit');
    return items;
  });
}
