import * as fc from 'fast-check';
import { createItem } from '../../../src/database/itemEdits';
import { checkOwnership } from '../../../src/features/ownership/checkOwnership';
import { getOwnershipStatus } from '../../../src/features/ownership/getOwnershipStatus';
import { FORMATS } from '../../../src/lib/domain';
import { buildEdition, buildTitle, type Edition } from '../../support/factories';
import { titles } from '../../support/fixtures';
import { openCollection } from '../../support/ownedItems';

const OPTIONS = { seed: 20270110, numRuns: 300 };
const STRENGTHS = [
  'not_owned',
  'possible_match',
  'partially_owned',
  'other_format',
  'same_format',
  'same_edition',
];
const TITLES = [
  titles.dune,
  titles.dune1984,
  titles.matrix,
  titles.matrixReloaded,
  titles.breakingBad,
  buildTitle({ title: 'Matrix (The)', tmdbId: null, year: null }),
];
const TYPED_NAMES = [
  'dune',
  'Dune (1984)',
  'Coffret Matrix',
  'The Matrix DVD',
  'Breaking Bad saison 2',
  'Zardoz',
];

const content = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      titles: fc.shuffledSubarray(TITLES, { minLength: 1, maxLength: 3 }),
      seasonNumbers: fc.subarray([1, 2, 3]),
    }),
  },
  fc.record({ titles: fc.constant([]), title: fc.constantFrom(...TYPED_NAMES) }),
);
const edition = fc
  .tuple(
    content,
    fc.shuffledSubarray([...FORMATS], { minLength: 1, maxLength: 2 }),
    fc.constantFrom('catalog', 'manual'),
    fc.constantFrom(null, null, null, '3459379419178', '0018111275491'),
  )
  .map(([options, includedFormats, source, ean]) =>
    buildEdition({ ...options, format: includedFormats[0], includedFormats, source, ean }),
  );
const collection = fc.array(edition, { maxLength: 6 });

function getStatus(scanned: Edition, owned: Edition[]) {
  const items = owned.map((ownedEdition) => createItem(ownedEdition, {}, null));
  return getOwnershipStatus({ kind: 'edition', edition: scanned }, items).status;
}

/** An independent model of an edition's content: one string for each film or known season. */
function listContent({ includedTitles }: Edition) {
  return includedTitles.flatMap(({ titleId, mediaType, seasonNumbers }) =>
    mediaType === 'movie' ? [titleId] : seasonNumbers.map((number) => `${titleId}/${number}`),
  );
}

test('an edition in the collection is always same_edition', () => {
  fc.assert(
    fc.property(edition, collection, (scanned, owned) => {
      expect(getStatus(scanned, [...owned, scanned])).toBe('same_edition');
    }),
    OPTIONS,
  );
});

test('an edition that shares a film or season with the collection is at least partially owned', () => {
  fc.assert(
    fc.property(edition, collection, (scanned, owned) => {
      const ownedContent = owned.flatMap(listContent);
      fc.pre(listContent(scanned).some((part) => ownedContent.includes(part)));
      expect(['not_owned', 'possible_match']).not.toContain(getStatus(scanned, owned));
    }),
    OPTIONS,
  );
});

test('same_format means that every film and season is owned in that format', () => {
  fc.assert(
    fc.property(edition, collection, (scanned, owned) => {
      fc.pre(getStatus(scanned, owned) === 'same_format');
      const inFormat = owned.filter(({ includedFormats }) =>
        includedFormats.includes(scanned.format),
      );
      expect(inFormat.flatMap(listContent)).toEqual(expect.arrayContaining(listContent(scanned)));
    }),
    { ...OPTIONS, numRuns: 100 },
  );
});

test('adding an item never weakens a status', () => {
  fc.assert(
    fc.property(edition, collection, edition, (scanned, owned, added) => {
      const before = STRENGTHS.indexOf(getStatus(scanned, owned));
      expect(STRENGTHS.indexOf(getStatus(scanned, [...owned, added]))).toBeGreaterThanOrEqual(
        before,
      );
    }),
    OPTIONS,
  );
});

test('the order of the items does not change a status', () => {
  fc.assert(
    fc.property(edition, collection, (scanned, owned) => {
      expect(getStatus(scanned, [...owned].reverse())).toBe(getStatus(scanned, owned));
    }),
    OPTIONS,
  );
});

test('the SQLite candidates give the same answer as the whole collection', async () => {
  const summarize = ({ status, items, possibleItems }) => ({
    status,
    editionIds: [...items, ...possibleItems].map((item) => item.editionId).sort(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(edition, { minLength: 8, maxLength: 8 }),
      collection,
      async (scanned, owned) => {
        const subjects = [
          ...[...scanned, ...owned].map((value) => ({ kind: 'edition' as const, edition: value })),
          ...TITLES.map((title) => ({ kind: 'title' as const, title })),
          { kind: 'barcode' as const, ean: '3459379419178' },
        ];
        const items = owned.map((ownedEdition) => createItem(ownedEdition, {}, null));

        const ownerships = await checkOwnership(await openCollection(owned), subjects);

        expect(ownerships.map(summarize)).toEqual(
          subjects.map((subject) => summarize(getOwnershipStatus(subject, items))),
        );
      },
    ),
    { ...OPTIONS, numRuns: 40 },
  );
});
