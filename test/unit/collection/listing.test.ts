import { buildSaveEditions } from '../../../src/database/editions';
import {
  countFilterMatches,
  countListedItems,
  findInitialOffset,
  findListedItems,
  NO_FILTERS,
} from '../../../src/database/listing';
import { buildEdition, buildTitle } from '../../support/factories';
import { editions } from '../../support/fixtures';
import { openCollection } from '../../support/ownedItems';

const DEFAULT_QUERY = {
  sort: { key: 'title', direction: 'ascending' },
  filters: NO_FILTERS,
  findText: '',
};

async function listTitles(database, query = {}, range = { offset: 0, limit: 50 }) {
  const items = await findListedItems(database, { ...DEFAULT_QUERY, ...query }, range);
  return items.map((item) => item.edition.title);
}

function openSortableCollection() {
  return openCollection([
    {
      edition: buildEdition({ title: 'Brazil', year: 1985, format: 'uhd4k' }),
      addedAt: '2026-01-01T00:00:00.000Z',
    },
    {
      edition: buildEdition({ title: 'Le Cercle', year: null, format: 'dvd' }),
      addedAt: '2026-02-01T00:00:00.000Z',
    },
    {
      edition: buildEdition({ title: 'Avatar', year: 2009, format: 'bluray' }),
      addedAt: '2026-03-01T00:00:00.000Z',
    },
  ]);
}

describe('sort', () => {
  test.each([
    ['title', 'ascending', ['Avatar', 'Brazil', 'Le Cercle']],
    ['title', 'descending', ['Le Cercle', 'Brazil', 'Avatar']],
    ['added', 'ascending', ['Brazil', 'Le Cercle', 'Avatar']],
    ['added', 'descending', ['Avatar', 'Le Cercle', 'Brazil']],
    ['year', 'ascending', ['Brazil', 'Avatar', 'Le Cercle']],
    ['year', 'descending', ['Avatar', 'Brazil', 'Le Cercle']],
    ['format', 'ascending', ['Le Cercle', 'Avatar', 'Brazil']],
    ['format', 'descending', ['Brazil', 'Avatar', 'Le Cercle']],
  ])('by %s, %s', async (key, direction, expectedTitles) => {
    const database = await openSortableCollection();

    expect(await listTitles(database, { sort: { key, direction } })).toEqual(expectedTitles);
  });

  test('a page starts at its offset', async () => {
    const database = await openSortableCollection();

    expect(await listTitles(database, {}, { offset: 1, limit: 1 })).toEqual(['Brazil']);
  });

  test.each([
    ['ascending', '#', 0],
    ['ascending', 'C', 2],
    ['ascending', 'Z', 3],
    ['descending', 'C', 0],
    ['descending', 'A', 2],
    ['descending', '#', 3],
  ])('in %s title order, %s starts at index %i', async (direction, initial, expectedOffset) => {
    const database = await openSortableCollection();
    const query = { ...DEFAULT_QUERY, sort: { key: 'title', direction } };

    expect(await findInitialOffset(database, query, initial)).toBe(expectedOffset);
  });
});

describe('find', () => {
  const spiderMan = buildEdition({ titles: [buildTitle({ title: 'Spider-Man' })] });
  const jaws = buildEdition({
    ean: '0018111275491',
    titles: [buildTitle({ title: 'Les Dents de la mer', originalTitle: 'Jaws' })],
  });

  test.each([
    ['without accents', 'amelie', editions.amelieDvd],
    ['in any word order', 'poulain fabuleux', editions.amelieDvd],
    ['by original title', 'jaws', jaws],
    ['by a film inside a box set', 'reloaded', editions.matrixTrilogyBluray],
    ['by joined words', 'spiderman', spiderMan],
    ['by a typed UPC', '018111-275491', jaws],
  ])('matches %s', async (_description, findText, expectedEdition) => {
    const database = await openCollection([
      editions.amelieDvd,
      editions.matrixTrilogyBluray,
      spiderMan,
      jaws,
    ]);

    expect(await listTitles(database, { findText })).toEqual([expectedEdition.title]);
  });

  test('treats SQL syntax as text', async () => {
    const database = await openCollection([spiderMan]);

    expect(await listTitles(database, { findText: "s%' OR 1=1 --" })).toEqual([]);
  });
});

describe('filters', () => {
  test.each(['uhd4k', 'bluray'])('a 4K + Blu-ray pack matches the %s filter', async (format) => {
    const database = await openCollection([editions.dune4kPack, editions.amelieDvd]);

    expect(await listTitles(database, { filters: { ...NO_FILTERS, format } })).toEqual(['Dune']);
  });

  test('a pack counts as one item', async () => {
    expect(await countListedItems(await openCollection([editions.dune4kPack]))).toBe(1);
  });

  test('filters combine', async () => {
    const database = await openCollection([
      { edition: editions.alienBluray, watched: true },
      { edition: editions.shiningDvd, watched: false },
      { edition: editions.amelieDvd, watched: false },
    ]);

    expect(
      await listTitles(database, { filters: { ...NO_FILTERS, genre: 'horror', watched: false } }),
    ).toEqual(['Shining']);
  });

  test('each filter value has its count', async () => {
    const database = await openCollection([
      { edition: editions.alienBluray, favorite: true },
      editions.shiningDvd,
    ]);

    expect(await countFilterMatches(database, DEFAULT_QUERY)).toMatchObject({
      dvd: 1,
      uhd4k: 0,
      horror: 2,
      favorite: 1,
      unwatched: 2,
    });
  });
});

describe('visibility', () => {
  test.each([
    ['deleted', { deletedAt: '2026-01-01T00:00:00.000Z' }],
    ['hidden', { isHidden: true }],
  ])('a %s item is not listed', async (_description, fields) => {
    const database = await openCollection([{ edition: editions.alienBluray, ...fields }]);

    expect(await listTitles(database)).toEqual([]);
  });

  test('a renamed edition moves to its new position', async () => {
    const database = await openCollection([editions.alienBluray, editions.duneDvd]);

    await database.write(
      buildSaveEditions([{ ...editions.alienBluray, title: 'Xénomorphe' }]),
      'download',
    );

    expect(await listTitles(database)).toEqual(['Dune', 'Xénomorphe']);
  });
});
