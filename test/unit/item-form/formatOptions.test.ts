import { selectEditionInFormat } from '../../../src/features/item-form/formatOptions';
import { buildEdition } from '../../support/factories';
import { editions, titles } from '../../support/fixtures';

const catalog = Object.values(editions);

test('another format selects the catalog edition of the same title', () => {
  expect(selectEditionInFormat(editions.duneBluray, 'dvd', catalog)).toBe(editions.duneDvd);
});

test('a single disc is preferred to a pack', () => {
  const single = buildEdition({ titles: [titles.dune], format: 'uhd4k' });
  expect(selectEditionInFormat(editions.duneDvd, 'uhd4k', [...catalog, single])).toBe(single);
});

test('a box set is never selected for one of its films', () => {
  const matrixDvd = buildEdition({ titles: [titles.matrix], format: 'dvd' });
  const selected = selectEditionInFormat(matrixDvd, 'bluray', [editions.matrixTrilogyBluray]);
  expect(selected.includedTitles).toEqual(matrixDvd.includedTitles);
});

test('a format that the catalog lacks for this season makes a linked manual edition', () => {
  const season1 = editions.breakingBadSeason1Dvd;
  const selected = selectEditionInFormat(season1, 'bluray', catalog);

  expect(selected).toMatchObject({
    source: 'manual',
    ean: null,
    includedFormats: ['bluray'],
    includedTitles: season1.includedTitles,
  });
  expect(selected.id).not.toBe(season1.id);
});
