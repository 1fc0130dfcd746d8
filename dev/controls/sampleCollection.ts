import { callApi, createApiClient, type ApiClient } from '../../src/api/client';
import type { Edition } from '../../src/api/types';
import type { ItemFields, OwnedItem } from '../../src/database/collectionItem';
import { createDatabase } from '../../src/database/database';
import { buildSaveEditions } from '../../src/database/editions';
import { createItem } from '../../src/database/itemEdits';
import { findItemsOfEdition } from '../../src/database/itemQueries';
import { buildSaveItems } from '../../src/database/itemRows';
import { migrateDatabase } from '../../src/database/migrate';
import { getSignedInUserId } from '../../src/database/signedInAccount';
import type { AppServices } from '../../src/services/types';
import { SAMPLE_ITEMS } from './sampleItems';

const DAY_MS = 24 * 60 * 60 * 1000;

async function fetchEdition(api: ApiClient, code: string): Promise<Edition> {
  const {
    editions: [edition],
  } = await callApi((signal) =>
    api.GET('/catalog/ean/{code}', { params: { path: { code } }, signal }),
  );
  if (!edition) throw new Error(`code must be in the seed catalog, received ${code}`);
  return edition;
}

/** The owned check reads these when the device is offline. */
async function fetchRelatedEditions(api: ApiClient, editions: Edition[]): Promise<Edition[]> {
  const ids = editions.flatMap((edition) => edition.includedTitles.map(({ titleId }) => titleId));
  const { titles } = await callApi((signal) =>
    api.POST('/catalog/titles/batch', { body: { ids }, signal }),
  );
  return titles.flatMap((title) => title.editions);
}

function createSampleItem(
  edition: Edition,
  daysAgo: number,
  fields: Partial<ItemFields>,
  userId: string | null,
): OwnedItem {
  const addedAt = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
  const purchaseDate = fields.purchasePriceCents === undefined ? null : addedAt.slice(0, 10);
  return { ...createItem(edition, { ...fields, purchaseDate }, userId), addedAt };
}

/** Adds the sample items that are not in the collection yet. */
export async function fillSampleCollection(services: AppServices): Promise<void> {
  const api = createApiClient(services);
  const database = createDatabase(services.database);
  await migrateDatabase(services.database);
  const userId = await getSignedInUserId(database);

  const sampleItems = await Promise.all(
    SAMPLE_ITEMS.map(async ({ ean, daysAgo, ...fields }) =>
      createSampleItem(await fetchEdition(api, ean), daysAgo, fields, userId),
    ),
  );
  const editions = sampleItems.map((item) => item.edition);
  const relatedEditions = await fetchRelatedEditions(api, editions);

  const newItems: OwnedItem[] = [];
  for (const item of sampleItems) {
    if ((await findItemsOfEdition(database, item.edition)).length === 0) newItems.push(item);
  }
  await database.write(
    [...buildSaveEditions([...editions, ...relatedEditions]), ...buildSaveItems(newItems)],
    'edit',
  );
}
