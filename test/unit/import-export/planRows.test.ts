import { checkRows } from '../../../src/features/import-export/checkRows';
import { buildDraftRows } from '../../../src/features/import-export/draftRows';
import { planRows } from '../../../src/features/import-export/planRows';
import { buildEdition } from '../../support/factories';
import { editions, titles, UNKNOWN_BARCODE } from '../../support/fixtures';
import { buildManualRow, buildMatchedRow, buildPreview } from '../../support/importPreviews';
import { type ItemSeed, openCollection } from '../../support/ownedItems';

async function planImport(
  ownedItems: ItemSeed[],
  rows: Parameters<typeof buildPreview>[0],
  inclusions: [line: number, isIncluded: boolean][] = [],
) {
  const database = await openCollection(ownedItems);
  const checkedRows = await checkRows(database, buildDraftRows(buildPreview(rows)));
  return planRows(checkedRows, new Map(inclusions));
}

function buildManualEdition(title: string, options: Parameters<typeof buildEdition>[0] = {}) {
  return buildEdition({ source: 'manual', ean: null, titles: [], title, ...options });
}

describe('a row that repeats an item exactly is owned, with no choice', () => {
  const videos = buildManualEdition('Vacances');
  test.each([
    ['by catalog edition', editions.duneBluray, buildMatchedRow(editions.duneBluray)],
    [
      'by the barcode of a manual edition',
      buildManualEdition('Mon film', { ean: editions.duneBluray.ean }),
      buildMatchedRow(editions.duneBluray),
    ],
    ['by exported id', videos, buildManualRow('Renamed', { exportedId: videos.id })],
    ['by name, with no barcode', videos, buildManualRow('VACANCES')],
    ['while the item is hidden', { edition: videos, isHidden: true }, buildManualRow('Vacances')],
  ])('%s', async (_name, item, row) => {
    expect(await planImport([item], [row], [[2, true]])).toMatchObject([
      { group: 'owned', isOptional: false },
    ]);
  });
});

describe('a row is added with no question', () => {
  test.each([
    ['in another format', editions.duneDvd, buildMatchedRow(editions.duneBluray, 'title')],
    ['for a remake', editions.dune1984Bluray, buildManualRow('Dune', { titles: [titles.dune] })],
    [
      'for an unlinked name in another format',
      buildManualEdition('Vacances', { format: 'dvd' }),
      buildManualRow('Vacances'),
    ],
    [
      'for an unlinked name of another year',
      buildManualEdition('Vacances', { year: 2001 }),
      buildManualRow('Vacances', { year: 2009 }),
    ],
    [
      'after its item was deleted',
      { edition: editions.duneBluray, deletedAt: '2026-01-01T00:00:00.000Z' },
      buildMatchedRow(editions.duneBluray),
    ],
  ])('%s', async (_name, item, row) => {
    expect(await planImport([item], [row])).toMatchObject([
      { group: row.outcome, isOptional: false },
    ]);
  });
});

test('a barcode adds a second edition of a film that is owned in that format', async () => {
  const rows = await planImport(
    [editions.matrixTrilogyBluray],
    [buildMatchedRow(editions.matrixBluray)],
  );

  expect(rows).toMatchObject([{ group: 'matched', match: { kind: 'other_edition' } }]);
});

test('a title alone does not add a film that is owned in that format', async () => {
  const rows = await planImport(
    [editions.matrixTrilogyBluray],
    [buildMatchedRow(editions.matrixBluray, 'title')],
  );

  expect(rows).toMatchObject([{ group: 'owned', isOptional: true }]);
});

test('the user can add a row that is only likely to be owned', async () => {
  const row = buildMatchedRow(editions.matrixBluray, 'title');

  const rows = await planImport([editions.matrixTrilogyBluray], [row], [[2, true]]);

  expect(rows).toMatchObject([{ group: 'matched' }]);
});

test('the user can leave out a row that is possibly owned', async () => {
  const row = buildMatchedRow(editions.alienBluray);
  const item = buildManualEdition('Alien', { ean: UNKNOWN_BARCODE });

  const rows = await planImport([item], [row], [[2, false]]);

  expect(rows).toMatchObject([{ group: 'owned', match: { kind: 'possible' } }]);
});

test('a row imported unlinked is still owned once the catalog gains its title', async () => {
  const rows = await planImport(
    [buildManualEdition('Alien', { year: 1979 })],
    [buildMatchedRow(editions.alienBluray, 'title')],
  );

  expect(rows).toMatchObject([{ group: 'owned' }]);
});

describe('a new export with barcodes does not repeat what a file with none added', () => {
  test.each([
    [
      'linked',
      buildManualEdition('Alien', { titles: [titles.alien] }),
      buildMatchedRow(editions.alienBluray),
    ],
    [
      'unlinked',
      buildManualEdition('Vacances'),
      buildManualRow('Vacances', { ean: UNKNOWN_BARCODE }),
    ],
  ])('%s', async (_name, item, row) => {
    expect(await planImport([item], [row])).toMatchObject([{ group: 'owned', isOptional: true }]);
  });
});

test('our own export adds a catalog edition beside a manual copy of its film', async () => {
  const rows = await planImport(
    [buildManualEdition('Alien', { titles: [titles.alien] })],
    [buildMatchedRow(editions.alienBluray, 'id')],
  );

  expect(rows).toMatchObject([{ group: 'matched' }]);
});

test('an export restores the deleted one of two identical manual items', async () => {
  const [kept, deleted] = [buildManualEdition('Vacances'), buildManualEdition('Vacances')];

  const rows = await planImport(
    [kept],
    [deleted, kept].map(({ id }) => buildManualRow('Vacances', { exportedId: id })),
  );

  expect(rows.map((row) => row.group)).toEqual(['manual', 'owned']);
});

test('one film under its French and original titles is added once', async () => {
  const rows = await planImport(
    [],
    ['Matrix', 'The Matrix'].map((name) => buildManualRow(name, { titles: [titles.matrix] })),
  );

  expect(rows).toMatchObject([{ group: 'manual' }, { group: 'duplicate', repeatedLine: 2 }]);
});

test('two volumes of a series with no recorded season are both added', async () => {
  const rows = await planImport(
    [],
    ['Breaking Bad vol. 1', 'Breaking Bad vol. 2'].map((name) =>
      buildManualRow(name, { titles: [titles.breakingBad] }),
    ),
  );

  expect(rows.map((row) => row.group)).toEqual(['manual', 'manual']);
});
