import { savePrices } from '../../../src/database/prices';
import { loadStats } from '../../../src/features/stats/loadStats';
import { GENRES } from '../../../src/lib/domain';
import { buildEdition } from '../../support/factories';
import { editions } from '../../support/fixtures';
import { openCollection } from '../../support/ownedItems';

const NOW = new Date(2027, 0, 10);

test('the total spent is the sum of price times quantity', async () => {
  const database = await openCollection([
    { edition: editions.duneBluray, purchasePriceCents: 999, quantity: 3 },
    { edition: editions.alienBluray, purchasePriceCents: 10 },
    editions.shiningDvd,
  ]);

  expect((await loadStats(database, NOW)).totals).toMatchObject({
    spentCents: 3007,
    paidItemCount: 2,
  });
});

test('the value skips editions without a recommended price', async () => {
  const database = await openCollection([
    { edition: editions.duneBluray, quantity: 2 },
    editions.alienBluray,
  ]);
  await savePrices(database, [
    { editionId: editions.duneBluray.id, priceCents: 1250, sampleCount: 4 },
    { editionId: editions.alienBluray.id, priceCents: null, sampleCount: 2 },
  ]);

  expect((await loadStats(database, NOW)).totals).toMatchObject({
    valueCents: 2500,
    valuedItemCount: 1,
  });
});

test('a pack counts once, under its main format', async () => {
  const database = await openCollection([editions.dune4kPack, editions.shiningDvd]);

  expect((await loadStats(database, NOW)).totals.countsByFormat).toEqual({
    dvd: 1,
    bluray: 0,
    uhd4k: 1,
  });
});

test('deleted and hidden items do not count', async () => {
  const database = await openCollection([
    { edition: editions.duneBluray, deletedAt: NOW.toISOString() },
    { edition: editions.alienBluray, isHidden: true },
  ]);

  expect((await loadStats(database, NOW)).totals.itemCount).toBe(0);
});

test('an item belongs to the local month in which it was added', async () => {
  const database = await openCollection([
    { edition: editions.duneBluray, addedAt: new Date(2026, 11, 31, 23, 59).toISOString() },
    { edition: editions.alienBluray, addedAt: new Date(2027, 0, 1).toISOString() },
    { edition: editions.shiningDvd, addedAt: new Date(2026, 0, 31).toISOString() },
  ]);

  expect((await loadStats(database, NOW)).months.map((month) => month.itemCount)).toEqual([
    0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 1,
  ]);
});

test('genres past the fifth are grouped', async () => {
  const database = await openCollection(
    GENRES.slice(0, 10).map((genre) => buildEdition({ genres: [genre] })),
  );

  expect((await loadStats(database, NOW)).genreShares.at(-1)).toEqual({
    genre: 'other',
    share: 0.5,
  });
});
