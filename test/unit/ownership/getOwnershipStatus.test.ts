import { createItem } from '../../../src/database/itemEdits';
import { findClaimableItem } from '../../../src/features/ownership/findClaimableItem';
import { getOwnershipStatus } from '../../../src/features/ownership/getOwnershipStatus';
import {
  buildEdition,
  buildTitle,
  type Edition,
  type EditionOptions,
} from '../../support/factories';
import { editions, titles } from '../../support/fixtures';

const toItems = (owned: Edition[]) => owned.map((edition) => createItem(edition, {}, null));
const checkEdition = (edition: Edition, owned: Edition[]) =>
  getOwnershipStatus({ kind: 'edition', edition }, toItems(owned));
const buildManual = (options: EditionOptions) =>
  buildEdition({ source: 'manual', ean: null, titles: [], ...options });
const buildSeasons = (seasonNumbers: number[], options: EditionOptions = {}) =>
  buildEdition({ titles: [titles.breakingBad], seasonNumbers, ...options });

describe('linked editions', () => {
  test('the same edition is same_edition', () => {
    expect(checkEdition(editions.duneDvd, [editions.duneDvd]).status).toBe('same_edition');
  });

  test('a manual edition with the same barcode is same_edition', () => {
    const manual = buildManual({ ean: editions.duneDvd.ean, title: 'Typed by hand' });
    expect(checkEdition(editions.duneDvd, [manual]).status).toBe('same_edition');
  });

  test('another catalog edition that shares the barcode is not the same edition', () => {
    const other = buildEdition({ ean: editions.duneDvd.ean });
    expect(checkEdition(editions.duneDvd, [other]).status).toBe('not_owned');
  });

  test('a film of an owned box set is same_format, naming the box set', () => {
    expect(checkEdition(editions.matrixBluray, [editions.matrixTrilogyBluray])).toMatchObject({
      status: 'same_format',
      items: [{ edition: editions.matrixTrilogyBluray }],
    });
  });

  test('the Blu-ray of an owned 4K + Blu-ray pack is same_format', () => {
    expect(checkEdition(editions.duneBluray, [editions.dune4kPack]).status).toBe('same_format');
  });

  test('a 4K + Blu-ray pack is other_format when only the Blu-ray is owned', () => {
    expect(checkEdition(editions.dune4kPack, [editions.duneBluray]).status).toBe('other_format');
  });

  test('same_format names only the items in that format', () => {
    const { items } = checkEdition(editions.duneBluray, [editions.duneDvd, editions.dune4kPack]);
    expect(items.map((item) => item.edition)).toEqual([editions.dune4kPack]);
  });

  test('a box set whose films are all owned, one of them on DVD, is other_format', () => {
    const owned = [
      editions.matrixBluray,
      buildEdition({ titles: [titles.matrixReloaded] }),
      buildEdition({ titles: [titles.matrixRevolutions], format: 'dvd' }),
    ];
    expect(checkEdition(editions.matrixTrilogyBluray, owned).status).toBe('other_format');
  });

  test('a box set with some films owned is partially_owned, naming them', () => {
    expect(checkEdition(editions.matrixTrilogyBluray, [editions.matrixBluray])).toMatchObject({
      status: 'partially_owned',
      ownedParts: [{ title: { title: 'Matrix' } }],
    });
  });

  test('owning Dune (1984) does not own Dune (2021)', () => {
    expect(checkEdition(editions.duneBluray, [editions.dune1984Bluray]).status).toBe('not_owned');
  });

  test('a deleted item is not owned', () => {
    const item = { ...createItem(editions.duneDvd, {}, 'user'), deletedAt: '2026-01-01T00:00:00Z' };
    const { status } = getOwnershipStatus({ kind: 'edition', edition: editions.duneDvd }, [item]);
    expect(status).toBe('not_owned');
  });

  test('an item hidden by a declined merge is still owned', () => {
    const item = { ...createItem(editions.duneDvd, {}, null), isHidden: true };
    const { status } = getOwnershipStatus({ kind: 'edition', edition: editions.duneDvd }, [item]);
    expect(status).toBe('same_edition');
  });
});

describe('seasons', () => {
  test('season 1 on DVD gives no warning for season 2 on Blu-ray', () => {
    const ownership = checkEdition(editions.breakingBadSeason2Bluray, [
      editions.breakingBadSeason1Dvd,
    ]);
    expect(ownership).toMatchObject({ status: 'not_owned', items: [], possibleItems: [] });
  });

  test('an owned series with no season recorded is a possible match for season 2', () => {
    expect(checkEdition(buildSeasons([2]), [buildSeasons([])]).status).toBe('possible_match');
  });

  test('a scanned series with no season recorded is a possible match for an owned season', () => {
    expect(checkEdition(buildSeasons([]), [buildSeasons([2])]).status).toBe('possible_match');
  });

  test('a season of an owned complete series is same_format', () => {
    expect(checkEdition(buildSeasons([2]), [buildSeasons([1, 2, 3])]).status).toBe('same_format');
  });

  test('seasons owned in separate editions add up to the complete series', () => {
    const owned = [buildSeasons([1]), buildSeasons([2, 3])];
    expect(checkEdition(buildSeasons([1, 2, 3]), owned).status).toBe('same_format');
  });

  test('a complete series with one season owned is partially_owned', () => {
    expect(checkEdition(buildSeasons([1, 2]), [buildSeasons([2])])).toMatchObject({
      status: 'partially_owned',
      ownedParts: [{ seasonNumber: 2 }],
    });
  });
});

describe('an unlinked item', () => {
  const buildFilm = (title: string, year: number, originalTitle: string | null = null) =>
    buildEdition({ titles: [buildTitle({ title, year, originalTitle })] });
  const grandBleu = buildFilm('Le Grand Bleu', 1988, 'The Big Blue');
  const season2 = editions.breakingBadSeason2Bluray;

  test.each([
    ['le grand bleu', null, grandBleu],
    ['Grand Bleu', null, grandBleu],
    ['Grand bleu (Le)', null, grandBleu],
    ['Big Blue, The', null, grandBleu],
    ['LE GRAND BLEU [Blu-ray]', null, grandBleu],
    ['Le Grand Bleu - Version longue', null, grandBleu],
    ['Le Grand Bleu édition collector 2 DVD', null, grandBleu],
    ['Le Grand Bleu 4K UHD + Blu-ray steelbook', null, grandBleu],
    ['Le Grand Bleu - 30th Anniversary 4K', null, grandBleu],
    ['The Big Blue Special Edition', null, grandBleu],
    ['Le Grand Bleu (1988)', null, grandBleu],
    ['Le Grand Bleu', 1989, grandBleu],
    ['Dune 2021', null, editions.duneBluray],
    ['spiderman', null, buildFilm('Spider-Man', 2002)],
    ['Rocky 2', null, buildFilm('Rocky II', 1979)],
    ['Rocky 1', null, buildFilm('Rocky', 1976)],
    ['Fast and Furious', null, buildFilm('Fast & Furious', 2001)],
    ['Un coeur en hiver', null, buildFilm('Un cœur en hiver', 1992)],
    ['Saw 3D Blu-ray', null, buildFilm('Saw 3D', 2010)],
    ['Blade Runner 2049', 2017, buildFilm('Blade Runner 2049', 2017)],
    ['les deux tours', null, buildFilm('Le Seigneur des anneaux : Les Deux Tours', 2002)],
    ['Amélie Poulain', null, editions.amelieDvd],
    ['$', null, buildFilm('$', 1971)],
    ['Matrix Reloaded', null, editions.matrixTrilogyBluray],
    ['Coffret Matrix', 2004, buildFilm('Matrix Reloaded', 2003)],
    ['Harry Potter : l’intégrale', null, buildFilm('Harry Potter et la Coupe de feu', 2005)],
    ['Breaking Bad', null, season2],
    ['Breaking Bad saison 2', 2012, season2],
    ['Breaking Bad S02', null, season2],
    ['Breaking Bad - Saisons 1 à 3', null, season2],
    ['Breaking Bad seasons 1-3', null, season2],
    ['Breaking Bad saison deux', null, season2],
    ['Breaking Bad, l’intégrale de la saison 2', null, season2],
    ['Breaking Bad: The Complete Second Season', null, season2],
  ])('"%s" (%s) is a possible match', (title, year, scanned) => {
    expect(checkEdition(scanned, [buildManual({ title, year })]).status).toBe('possible_match');
  });

  test.each([
    ['Dune', 1984, editions.duneBluray],
    ['Dune (1984)', null, editions.duneBluray],
    ['Dune', null, buildFilm('Dune : Deuxième partie', 2024)],
    ['Rocky 2', null, buildFilm('Rocky III', 1982)],
    ['Matrix', null, buildFilm('Matrix Reloaded', 2003)],
    ['Blade Runner 2049', null, buildFilm('Blade Runner', 1982)],
    ['Blade Runner', null, buildFilm('Blade Runner 2049', 2017)],
    ['Breaking Bad saison 1', null, season2],
    ['Breaking Bad saisons 1 et 3', null, season2],
    ['Breaking Bad', 1990, season2],
    ['Fargo saison 1', null, buildFilm('Fargo', 1996)],
  ])('"%s" (%s) is ruled out', (title, year, scanned) => {
    expect(checkEdition(scanned, [buildManual({ title, year })]).status).toBe('not_owned');
  });

  test('an unlinked catalog edition possibly matches an owned title by name', () => {
    const scanned = buildEdition({ titles: [], title: 'The Matrix' });
    expect(checkEdition(scanned, [editions.matrixBluray]).status).toBe('possible_match');
  });

  test('a title that the catalog holds twice, once with no TMDB id, is a possible match', () => {
    const copy = buildTitle({ title: 'Shining - Version longue', year: null, tmdbId: null });
    const scanned = buildEdition({ titles: [copy] });
    expect(checkEdition(scanned, [editions.shiningDvd]).status).toBe('possible_match');
  });

  test('a possible match is still reported beside a copy in another format', () => {
    const manual = buildManual({ title: 'Dune' });
    expect(checkEdition(editions.duneBluray, [editions.duneDvd, manual])).toMatchObject({
      status: 'other_format',
      possibleItems: [{ edition: manual }],
    });
  });
});

describe('titles and barcodes', () => {
  test('a title is owned in any format', () => {
    const items = toItems([editions.duneDvd]);
    expect(getOwnershipStatus({ kind: 'title', title: titles.dune }, items).status).toBe(
      'same_format',
    );
  });

  test('owning film 605 does not own series 605', () => {
    const sabrina = buildTitle({ title: 'Sabrina', mediaType: 'tv', tmdbId: 605 });
    const items = toItems([buildEdition({ titles: [titles.matrixRevolutions] })]);
    expect(getOwnershipStatus({ kind: 'title', title: sabrina }, items).status).toBe('not_owned');
  });

  test('a barcode that could not be looked up is never not_owned', () => {
    const { status } = getOwnershipStatus({ kind: 'barcode', ean: '3459379419178' }, []);
    expect(status).toBe('catalog_unreachable');
  });
});

describe('"This is my copy"', () => {
  const findClaimable = (edition: Edition, owned: Edition[]) =>
    findClaimableItem(edition, checkEdition(edition, owned))?.edition;

  test('prefers the manual edition in the scanned format', () => {
    const dvd = buildManual({ titles: [titles.dune], format: 'dvd' });
    const bluray = buildManual({ title: 'Dune' });
    expect(findClaimable(editions.duneBluray, [dvd, bluray])).toBe(bluray);
  });

  test('is not offered for a manual edition with another barcode', () => {
    const manual = buildManual({ titles: [titles.dune], ean: '3459379419178' });
    expect(findClaimable(editions.duneBluray, [manual])).toBeUndefined();
  });

  test.each([
    ['linked', buildManual({ titles: [titles.matrix, titles.matrixReloaded] })],
    ['unlinked', buildManual({ title: 'Coffret Matrix' })],
  ])('is not offered for one film of a manual box set (%s)', (_name, boxSet) => {
    expect(findClaimable(editions.matrixBluray, [boxSet])).toBeUndefined();
  });

  test('is offered for a manual box set when the box set is scanned', () => {
    const boxSet = buildManual({ title: 'Coffret Matrix' });
    expect(findClaimable(editions.matrixTrilogyBluray, [boxSet])).toBe(boxSet);
  });
});
