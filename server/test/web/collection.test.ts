import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import type { ManualEdition } from '../../src/sync/sync.dto.js';
import {
  createAccount,
  createJpeg,
  createWebClient,
  grantYearlyPlan,
  type TestAccount,
} from '../support/accounts.js';
import { insertEdition, insertTitle } from '../support/catalog-factories.js';
import {
  buildChange,
  buildDeletion,
  buildManualEdition,
  getPastTime,
  type ItemChange,
} from '../support/item-changes.js';
import { useTestApp } from '../support/test-app.js';

const api = useTestApp();
let account: TestAccount;
let browser: Awaited<ReturnType<typeof createWebClient>>;

beforeEach(async () => {
  account = await createAccount(api);
  await grantYearlyPlan(api, account.id);
  browser = await createWebClient(api, account.id);
});

function buildItem(edition: Partial<ManualEdition>, values: Partial<ItemChange> = {}) {
  return buildChange({ manualEdition: buildManualEdition(edition), ...values });
}

function pushTitles(titles: string[]) {
  return account.push(...titles.map((title) => buildItem({ title })));
}

async function listTitles(query: object = {}) {
  const { text } = await browser.get('/web').query(query).expect(200);
  return [...text.matchAll(/class="tile-title">([^<]*)/g)].map(([, title]) => title);
}

describe('the listing', () => {
  test('is in French library order by default', async () => {
    const expected = [
      'À bout de souffle',
      'L’Auberge espagnole',
      'Die Hard',
      'Les Misérables',
      'Rocky V',
      'Rocky IX',
    ];
    await pushTitles(expected.toReversed());

    expect(await listTitles()).toEqual(expected);
  });

  test.each([
    ['added', ['C', 'A', 'B']],
    ['year', ['B', 'C', 'A']],
    ['format', ['C', 'B', 'A']],
  ])('sorts by %s', async (sort, expected) => {
    await account.push(
      buildItem({ title: 'A', year: null, format: 'uhd4k' }, { addedAt: getPastTime('08:00') }),
      buildItem({ title: 'B', year: 2001, format: 'bluray' }, { addedAt: getPastTime('07:00') }),
      buildItem({ title: 'C', year: 1999, format: 'dvd' }, { addedAt: getPastTime('09:00') }),
    );

    expect(await listTitles({ sort })).toEqual(expected);
  });

  test.each([
    ['amelie', ['Amélie']],
    ['hiver coeur', ['Un cœur en hiver']],
    ['spiderman', ['Spider-Man']],
    ['zodiac', []],
  ])('finds "%s"', async (q, expected) => {
    await pushTitles(['Amélie', 'Un cœur en hiver', 'Spider-Man']);

    expect(await listTitles({ q })).toEqual(expected);
  });

  test('finds an edition by its barcode', async () => {
    await account.push(buildItem({ title: 'A', ean: '0018111275491' }), buildItem({ title: 'B' }));

    expect(await listTitles({ q: '018111-275491' })).toEqual(['A']);
  });

  test('finds catalog and manual editions by the original name of a title', async () => {
    const title = await insertTitle(api.database, {
      title: 'Les Dents de la mer',
      originalTitle: 'Jaws',
    });
    const includedTitles = [{ titleId: title.id, seasonNumbers: [] }];
    const edition = await insertEdition(api.database, { title: 'Coffret', includedTitles });
    await account.push(
      buildChange({ editionId: edition.id, manualEdition: null }),
      buildItem({ title: 'Import', includedTitles }),
      buildItem({ title: 'Other' }),
    );

    expect(await listTitles({ q: 'jaws' })).toEqual(['Coffret', 'Import']);
  });

  test('filters favorites', async () => {
    await account.push(buildItem({ title: 'A' }), buildItem({ title: 'B' }, { favorite: true }));

    expect(await listTitles({ filter: 'favorites' })).toEqual(['B']);
  });

  test('counts a pack under each of its formats', async () => {
    const pack = buildItem({
      title: 'Pack',
      format: 'uhd4k',
      includedFormats: ['uhd4k', 'bluray'],
    });
    await account.push(pack, buildItem({ format: 'dvd' }));

    expect(await listTitles({ filter: 'bluray' })).toEqual(['Pack']);
  });

  test('leaves out deleted items', async () => {
    await account.push(buildDeletion(buildChange()));

    await browser.get('/web').expect(200, /Your shelf is empty/);
  });

  test.each([2, 99])('shows the 61st item on page %i', async (page) => {
    await pushTitles(Array.from({ length: 61 }, (_, index) => `Film ${index + 1}`));

    expect(await listTitles({ page })).toEqual(['Film 61']);
  });

  test('ignores invalid parameters', async () => {
    await pushTitles(['Dune']);

    expect(await listTitles({ sort: 'x', page: -1, filter: 'y', q: ['a', 'b'] })).toEqual(['Dune']);
  });
});

describe('the item page', () => {
  test('formats the price and date in the browser’s language', async () => {
    const item = buildChange({ purchasePrice: 12.5, purchaseDate: '2026-03-12' });
    await account.push(item);

    const { text } = await browser.get(`/web/items/${item.id}`).set('Accept-Language', 'fr');

    expect(text).toContain('12,50\u00a0€');
    expect(text).toContain('12 mars 2026');
  });

  test('links back to the same listing', async () => {
    const item = buildChange();
    await account.push(item);

    const page = await browser.get(`/web/items/${item.id}?sort=year&page=2`);

    expect(page.text).toContain('href="/web?sort=year&amp;page=2"');
  });

  test.each([randomUUID(), 'unknown'])('is a 404 page for an unknown id (case %#)', async (id) => {
    await browser.get(`/web/items/${id}`).expect(404, /Not on your shelf/);
  });
});

test('shows a personal cover at the size of its tile', async () => {
  const key = await account.uploadCover(await createJpeg(800, 1120).toBuffer());
  await account.push(buildChange({ personalCoverKey: key }));
  const [coverPath] = (await browser.get('/web')).text.match(/\/web\/covers\/[^"]+/)!;

  const { body } = await browser.get(coverPath).expect(200);

  expect((await sharp(body).metadata()).width).toBe(360);
});

test('shows the user’s text as text', async () => {
  const markup = '"></title><i>';
  const item = buildItem({ title: markup, publisher: markup }, { notes: markup });
  await account.push(item);

  for (const path of ['/web', `/web/items/${item.id}`]) {
    const { text } = await browser.get(path).query({ q: markup }).expect(200);
    expect(text).not.toContain('<i>');
  }
});
