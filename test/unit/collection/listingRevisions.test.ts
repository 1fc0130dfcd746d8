import { buildSaveEditions } from '../../../src/database/editions';
import { addItem, deleteItem } from '../../../src/database/itemEdits';
import { ALL_ITEMS, getListingRevision } from '../../../src/database/listingRevisions';
import { findUnpricedEditionIds } from '../../../src/database/prices';
import { editions } from '../../support/fixtures';
import { openCollection } from '../../support/ownedItems';

/** No price is stored in these tests, so every checked edition is unpriced. */
function findCheckedEditionIds(database, sinceRevision) {
  return findUnpricedEditionIds(database, new Date(), sinceRevision);
}

test('a check since a revision covers only the items added after it', async () => {
  const database = await openCollection([editions.duneDvd]);
  const revision = await getListingRevision(database);

  await addItem(database, editions.alienBluray);

  expect(await findCheckedEditionIds(database, revision)).toEqual([editions.alienBluray.id]);
});

test('an item whose edition is replaced counts as changed', async () => {
  const database = await openCollection([editions.duneDvd, editions.alienBluray]);
  const revision = await getListingRevision(database);

  await database.write(buildSaveEditions([editions.duneDvd]), 'download');

  expect(await findCheckedEditionIds(database, revision)).toEqual([editions.duneDvd.id]);
});

test('the revision of a deleted item is not used again', async () => {
  const database = await openCollection();
  const { item } = await addItem(database, editions.duneDvd);
  const revision = await getListingRevision(database);

  await deleteItem(database, item.id);
  await addItem(database, editions.alienBluray);

  expect(await findCheckedEditionIds(database, revision)).toEqual([editions.alienBluray.id]);
});

test('a check of all items covers the hidden ones', async () => {
  const database = await openCollection([{ edition: editions.duneDvd, isHidden: true }]);

  expect(await findCheckedEditionIds(database, ALL_ITEMS)).toEqual([editions.duneDvd.id]);
});
