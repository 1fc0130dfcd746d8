import { act, screen } from '@testing-library/react-native';
import { findEditionsByIds } from '../../src/database/editions';
import { buildEdition } from '../support/factories';
import { editions, titles } from '../support/fixtures';
import type { ItemSeed } from '../support/ownedItems';
import { renderScan, type RenderedScan } from '../support/renderScan';

const manualEdition = buildEdition({ titles: [], title: 'Dun', source: 'manual' });

/** Opens the Edit Form of the first seed. */
async function openEditForm(seeds: ItemSeed[]) {
  const app = await renderScan(seeds);
  await app.scanEdition('edition' in seeds[0] ? seeds[0].edition : seeds[0]);
  await app.press(/View/, 'link');
  await app.press('Edit');
  await screen.findByLabelText('Notes');
  return app;
}

async function saveAndReadItems({ press, readItems }: RenderedScan) {
  await press('Save');
  await screen.findByText('Changes saved');
  return readItems();
}

test('the form opens with the item’s values', async () => {
  await openEditForm([
    { edition: editions.duneBluray, purchasePriceCents: 1250, condition: 'worn' },
  ]);

  expect(screen.getByLabelText('Purchase price')).toHaveDisplayValue('12.50');
  expect(screen.getByRole('radio', { name: 'Worn' })).toBeChecked();
});

test('a cleared price and date are saved as empty', async () => {
  const app = await openEditForm([
    { edition: editions.duneBluray, purchasePriceCents: 1250, purchaseDate: '2024-05-01' },
  ]);
  await app.fill('Purchase price', '');
  await app.press('Clear the date');

  expect(await saveAndReadItems(app)).toMatchObject([
    { purchasePriceCents: null, purchaseDate: null },
  ]);
});

test('a value that changed while the form was open is not overwritten', async () => {
  const app = await openEditForm([editions.duneBluray]);
  await app.fill('Notes', 'A gift');
  await act(() =>
    app.database.write([{ sql: 'UPDATE collection_items SET quantity = 3' }], 'download'),
  );

  expect(await saveAndReadItems(app)).toMatchObject([{ notes: 'A gift', quantity: 3 }]);
});

describe('the photo', () => {
  const seed = {
    edition: editions.duneBluray,
    personalCoverPath: 'covers/old.jpg',
    personalCoverKey: 'key',
  };

  test('an untouched photo keeps its upload key', async () => {
    const app = await openEditForm([seed]);
    await app.fill('Notes', 'A gift');

    expect(await saveAndReadItems(app)).toMatchObject([seed]);
  });

  test('a new photo resets the upload key', async () => {
    const app = await openEditForm([seed]);
    app.services.imagePicker.queueImage();
    await app.press(/^Your cover/);
    await app.press('Choose a photo');

    expect(await saveAndReadItems(app)).toMatchObject([
      {
        personalCoverKey: null,
        personalCoverPath: expect.stringMatching(/^covers\/[\da-f-]{36}\.jpg$/),
      },
    ]);
  });

  test('a removed photo clears its path and key', async () => {
    const app = await openEditForm([seed]);
    await app.press('Remove photo');

    expect(await saveAndReadItems(app)).toMatchObject([
      { personalCoverKey: null, personalCoverPath: null },
    ]);
  });
});

describe('changing the format', () => {
  test('it moves the item to the catalog edition in that format', async () => {
    const app = await openEditForm([{ edition: editions.duneBluray, notes: 'A gift' }]);
    await app.press('DVD', 'radio');

    expect(await saveAndReadItems(app)).toMatchObject([
      { edition: editions.duneDvd, notes: 'A gift' },
    ]);
  });

  test('a format that the catalog lacks leaves the catalog edition as it is', async () => {
    const app = await openEditForm([editions.alienBluray]);
    await app.press('DVD', 'radio');

    expect(await saveAndReadItems(app)).toMatchObject([
      { edition: { source: 'manual', format: 'dvd' } },
    ]);
    expect(await findEditionsByIds(app.database, [editions.alienBluray.id])).toEqual([
      editions.alienBluray,
    ]);
  });

  test('an edition that is already owned can only be merged', async () => {
    const { press, readItems } = await openEditForm([
      { edition: editions.duneBluray, quantity: 2 },
      editions.duneDvd,
    ]);
    await press('DVD', 'radio');
    await press('Save');

    await press('Increase quantity');

    await screen.findByText('Dune: now ×3');
    expect(await readItems()).toMatchObject([{ edition: editions.duneDvd, quantity: 3 }]);
  });
});

describe('a manual edition', () => {
  test('it can be linked later, and keeps its id', async () => {
    const app = await openEditForm([manualEdition]);
    await app.press(/Dune.*2021/);

    expect(await saveAndReadItems(app)).toMatchObject([
      {
        edition: {
          id: manualEdition.id,
          title: 'Dune',
          includedTitles: [{ titleId: titles.dune.id }],
        },
      },
    ]);
  });

  test('it cannot take the barcode of another item', async () => {
    const app = await openEditForm([manualEdition, editions.alienBluray]);
    await app.fill('Barcode', editions.alienBluray.ean);

    await app.press('Save');

    await screen.findByRole('button', { name: 'Increase quantity' });
    expect(screen.queryByRole('button', { name: 'Save anyway' })).toBeNull();
  });

  test('a second copy that was accepted before is not questioned again', async () => {
    const second = buildEdition({ titles: [titles.alien], source: 'manual' });
    const app = await openEditForm([second, editions.alienBluray]);
    await app.fill('Notes', 'A gift');

    expect(await saveAndReadItems(app)).toContainEqual(
      expect.objectContaining({ notes: 'A gift' }),
    );
  });
});
