import * as fc from 'fast-check';
import type { Edition } from '../../src/api/types';
import type { OwnedItem } from '../../src/database/collectionItem';
import { buildCollectionCsv } from '../../src/features/import-export/exportCollection';
import { CONDITIONS, FORMATS, MAX_PRICE_CENTS, MAX_QUANTITY } from '../../src/lib/domain';
import { buildBarcode, buildEdition } from '../support/factories';
import { openCollection } from '../support/ownedItems';
import { createHeadlessDevice } from '../support/sync/headlessDevice';
import { importFile, setUpSeededServer } from '../support/sync/importFile';

/** Two editions of Léon share the first. The others are a box set, a pack and a season. */
const BARCODES = ['2000008900027', '2000090100022', '2000000400044', '2000006501011'];
const TEXT_PARTS = ['=', '+', '-', '@', "'", '"', ';', ',', ' ', '🎬', 'é', 'Dune', ' Saison 2'];

const server = setUpSeededServer();

const optional = <Value>(arbitrary: fc.Arbitrary<Value>) => fc.option(arbitrary, { freq: 3 });
const timestampArbitrary = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2026-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const fieldsArbitrary = fc.record({
  quantity: fc.integer({ min: 1, max: MAX_QUANTITY }),
  condition: fc.constantFrom(...CONDITIONS),
  purchasePriceCents: optional(fc.integer({ min: 0, max: MAX_PRICE_CENTS })),
  purchaseDate: optional(timestampArbitrary.map((timestamp) => timestamp.slice(0, 10))),
  notes: fc.string({ unit: fc.constantFrom(...TEXT_PARTS, '\n', '\r\n', '\t', '=SUM(A1)') }),
  favorite: fc.boolean(),
  watched: fc.boolean(),
  addedAt: timestampArbitrary,
});

function createCollectionArbitrary(catalogEditions: Edition[]) {
  const manualEditionArbitrary = fc
    .record({
      title: fc.string({ unit: fc.constantFrom(...TEXT_PARTS) }).map((text) => text.trim() || 'Ça'),
      format: fc.constantFrom(...FORMATS),
      year: optional(fc.integer({ min: 1900, max: 2030 })),
      hasBarcode: fc.boolean(),
      model: optional(fc.constantFrom(...catalogEditions)),
    })
    .map(({ hasBarcode, model, ...fields }) =>
      buildEdition({
        ...fields,
        titles: [],
        source: 'manual',
        ean: hasBarcode ? buildBarcode() : null,
        includedTitles: model?.includedTitles ?? [],
        mediaType: model?.mediaType ?? 'movie',
      }),
    );
  const editionArbitrary = fc.oneof(fc.constantFrom(...catalogEditions), manualEditionArbitrary);
  return fc.uniqueArray(
    fc
      .tuple(editionArbitrary, fieldsArbitrary)
      .map(([edition, fields]) => ({ edition, ...fields })),
    { selector: (seed) => seed.edition.id, minLength: 20, maxLength: 40 },
  );
}

async function fetchCatalogEditions(): Promise<Edition[]> {
  const replies = await Promise.all(
    BARCODES.map((ean) => fetch(`${server.url}/catalog/ean/${ean}`)),
  );
  const bodies = await Promise.all(replies.map((reply) => reply.json()));
  return bodies.flatMap((body) => body.editions);
}

/** Returns what the user entered for each item, in an order that ignores ids. */
function listEnteredValues(items: (Partial<OwnedItem> & { edition: Edition })[]) {
  return items
    .map(({ edition, ...item }) => {
      const { title, includedFormats, ean, year, mediaType, includedTitles } = edition;
      return JSON.stringify([
        edition.source === 'catalog' && edition.id,
        { title, includedFormats, ean, year, mediaType },
        includedTitles.map(({ titleId, seasonNumbers }) => [titleId, seasonNumbers]),
        [item.quantity, item.condition, item.purchasePriceCents, item.purchaseDate],
        [item.notes, item.favorite, item.watched, item.addedAt],
      ]);
    })
    .sort();
}

test.each(['fr', 'en'] as const)(
  'importing an export in %s restores every field',
  async (language) => {
    const collectionArbitrary = createCollectionArbitrary(await fetchCatalogEditions());
    const property = fc.asyncProperty(collectionArbitrary, async (seeds) => {
      const file = await buildCollectionCsv(await openCollection(seeds), language);
      const device = await createHeadlessDevice(server.url);

      await importFile(device, file);

      expect(listEnteredValues(await device.getItems())).toEqual(listEnteredValues(seeds));
    });
    // Shrinking would exceed the route's rate limit and report that instead.
    await fc.assert(property, { seed: language === 'fr' ? 7 : 8, numRuns: 12, endOnFailure: true });
  },
);
