import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { users } from '../../src/account/account.tables.js';
import { registerRotateSyncEpochCommand } from '../../src/sync/rotate-sync-epoch.command.js';
import { appliedMutations, collectionItems } from '../../src/sync/sync.tables.js';
import { createAccount, type TestAccount } from '../support/accounts.js';
import { insertEdition, insertTitle } from '../support/catalog-factories.js';
import {
  buildChange,
  buildDeletion,
  buildEdit,
  buildManualEdition,
  getPastTime,
} from '../support/item-changes.js';
import { runStaffCommand } from '../support/staff-command.js';
import { useTestApp } from '../support/test-app.js';

const api = useTestApp();
let account: TestAccount;

beforeEach(async () => {
  account = await createAccount(api);
});

test('returns only what changed since the cursor', async () => {
  const [unchanged, edited] = [buildChange(), buildChange()];
  await account.push(unchanged, edited);
  const { cursor } = await account.pull();

  await account.push(buildEdit(edited, { quantity: 2 }));

  expect((await account.pull(cursor)).items).toMatchObject([{ id: edited.id, quantity: 2 }]);
});

test('returns an edit that was made before the last pull and pushed after it', async () => {
  const item = buildChange();
  await account.push(item, buildChange({ updatedAt: getPastTime('11:00') }));
  const { cursor } = await account.pull();

  await account.push(buildEdit(item, { notes: 'offline', updatedAt: getPastTime('10:00') }));

  expect((await account.pull(cursor)).items).toMatchObject([{ notes: 'offline' }]);
});

test('keeps the cursor when nothing changed', async () => {
  await account.push(buildChange());
  const { cursor } = await account.pull();

  expect(await account.pull(cursor)).toMatchObject({ items: [], cursor, isReset: false });
});

test('returns 500 items a page', async () => {
  await account.push(...Array.from({ length: 500 }, () => buildChange()));
  await account.push(buildChange());

  const firstPage = await account.pull();
  const secondPage = await account.pull(firstPage.cursor);

  expect([firstPage.items.length, firstPage.hasMore]).toEqual([500, true]);
  expect([secondPage.items.length, secondPage.hasMore]).toEqual([1, false]);
});

test.each(['2024-03-01T09:00:00Z', '12', `${randomUUID()}.-1`])(
  'refuses the cursor %s',
  async (since) => {
    await account.request
      .get('/sync/pull')
      .query({ since })
      .expect(400, /invalid_cursor/);
  },
);

describe('the editions of a page', () => {
  test('include a catalog edition as the catalog returns it', async () => {
    const title = await insertTitle(api.database);
    const { id } = await insertEdition(api.database, { includedTitles: [{ titleId: title.id }] });
    await account.push(buildChange({ editionId: id, manualEdition: null }));

    const catalogReply = await api.request.post('/catalog/editions/batch').send({ ids: [id] });

    expect((await account.pull()).editions).toEqual(catalogReply.body.editions);
  });

  test('include a manual edition, completed from its linked title', async () => {
    const title = await insertTitle(api.database, {
      title: 'Breaking Bad',
      mediaType: 'tv',
      tmdbId: 1396,
      year: 2008,
      genres: ['crime'],
      posterUrl: 'https://images.example/poster.jpg',
    });
    const link = { titleId: title.id, seasonNumbers: [2] };
    const manualEdition = buildManualEdition({ ean: '018111275491', includedTitles: [link] });
    const item = buildChange({ manualEdition });
    await account.push(item);

    expect((await account.pull()).editions).toEqual([
      {
        ...manualEdition,
        id: item.editionId,
        source: 'manual',
        ownerId: account.id,
        ean: '0018111275491',
        tmdbId: 1396,
        year: 2008,
        genres: ['crime'],
        coverUrl: expect.stringContaining(`/images/titles/${title.id}`),
        includedTitles: [
          { ...link, title: 'Breaking Bad', originalTitle: null, year: 2008, mediaType: 'tv' },
        ],
      },
    ]);
  });

  test('leave out a link to a title that the catalog lacks', async () => {
    const includedTitles = [{ titleId: randomUUID(), seasonNumbers: [] }];
    await account.push(buildChange({ manualEdition: buildManualEdition({ includedTitles }) }));

    expect((await account.pull()).editions).toMatchObject([{ includedTitles: [] }]);
  });

  test('show the edit of a manual edition', async () => {
    const item = buildChange();
    await account.push(item);
    const { cursor } = await account.pull();

    await account.push(
      buildEdit(item, { manualEdition: buildManualEdition({ title: 'Renamed' }) }),
    );

    expect((await account.pull(cursor)).editions).toMatchObject([{ title: 'Renamed' }]);
  });

  test('leave out the edition of a deleted item', async () => {
    await account.push(buildDeletion(buildChange()));

    expect((await account.pull()).editions).toEqual([]);
  });
});

describe('after a restore from an older backup', () => {
  /** Pushes two items, then puts the rows back to their state after the first. */
  async function loseSecondItem() {
    const [kept, lost] = [buildChange(), buildChange()];
    await account.push(kept, lost);
    const { cursor } = await account.pull();
    await api.database.delete(collectionItems).where(eq(collectionItems.id, lost.id));
    await api.database
      .delete(appliedMutations)
      .where(eq(appliedMutations.mutationId, lost.mutationId));
    await api.database.update(users).set({ syncVersion: 1 }).where(eq(users.id, account.id));
    return { kept, lost, cursor };
  }

  test('an earlier cursor gets a full pull, although its version exists again', async () => {
    const { kept, cursor } = await loseSecondItem();
    await runStaffCommand(api, registerRotateSyncEpochCommand, ['rotate-sync-epoch']);
    const added = buildChange();
    await account.push(added);

    expect(await account.pull(cursor)).toMatchObject({
      isReset: true,
      items: [{ id: kept.id }, { id: added.id }],
    });
  });

  test('a cursor past the counter gets a full pull, even if the epoch was not rotated', async () => {
    const { cursor } = await loseSecondItem();

    expect((await account.pull(cursor)).isReset).toBe(true);
  });

  test('pushing every item again stores the missing one only', async () => {
    const { kept, lost } = await loseSecondItem();

    const { items } = await account.push(kept, lost);

    expect(items).toMatchObject([
      { id: kept.id, version: 1 },
      { id: lost.id, version: 2 },
    ]);
  });
});
