import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { buildEdition } from '../support/factories';
import { editions, titles, UNKNOWN_BARCODE } from '../support/fixtures';
import type { ItemSeed } from '../support/ownedItems';
import { renderScan, type RenderedScan } from '../support/renderScan';

async function openManualEntry(seeds: ItemSeed[] = []) {
  const app = await renderScan(seeds);
  await app.scanCode(UNKNOWN_BARCODE);
  await screen.findByText('This barcode is not in the catalog');
  return app;
}

async function saveTitle({ fill, press }: RenderedScan, title: string) {
  await fill('Title', title);
  await press('DVD', 'radio');
  await press('Save');
}

async function saveAndReadEdition({ press, readItems }: RenderedScan) {
  await press('Blu-ray', 'radio');
  await press('Save');
  await screen.findByText('1 added so far');
  return (await readItems())[0].edition;
}

test('an unknown barcode opens the form with the code filled in and the title focused', async () => {
  await openManualEntry();

  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue(UNKNOWN_BARCODE);
  expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
});

test('Save creates a manual edition and returns to the camera', async () => {
  const app = await openManualEntry();
  await app.fill('Year of the film', '1998');

  await saveTitle(app, '1001 pattes');

  expect(await screen.findByText('1001 pattes added')).toBeOnTheScreen();
  expect(await app.readItems()).toMatchObject([
    {
      edition: {
        source: 'manual',
        ean: UNKNOWN_BARCODE,
        title: '1001 pattes',
        format: 'dvd',
        year: 1998,
      },
    },
  ]);
});

test('the title and the format are required', async () => {
  const { press } = await openManualEntry();

  await press('Save');

  expect(await screen.findByText('Enter the title.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a format.')).toBeOnTheScreen();
});

test('Save with no format scrolls to that field', async () => {
  const { fill, press } = await openManualEntry();
  await fill('Title', '1001 pattes');
  const { getInnerViewRef, scrollTo } = ScrollView.prototype;
  getInnerViewRef.mockReturnValueOnce({});
  View.prototype.measureLayout.mockImplementationOnce((_content, onMeasure) =>
    onMeasure(0, 600, 358, 68),
  );

  await press('Save');

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 600 }));
});

test('the last format is remembered', async () => {
  const app = await openManualEntry();
  await saveTitle(app, '1001 pattes');

  await app.scanCode('018111275491');

  expect(await screen.findByRole('radio', { name: 'DVD' })).toBeChecked();
});

test.each([
  ['before', []],
  ['after', [buildEdition({ ean: UNKNOWN_BARCODE })]],
])('the barcode is owned on its next scan, %s the catalog gains it', async (_when, gained) => {
  const app = await openManualEntry();
  await saveTitle(app, '1001 pattes');
  app.api.catalog.editions.push(...gained);

  await app.typeCode(UNKNOWN_BARCODE);

  expect(await screen.findByText('Already in your collection')).toBeOnTheScreen();
});

test('going back with a disc still in view does not open the form again', async () => {
  const { press, scanCode, api } = await openManualEntry();
  await press('Back');

  await scanCode(UNKNOWN_BARCODE);

  expect(api.requestLog.filter((line) => line.includes(UNKNOWN_BARCODE))).toHaveLength(1);
});

test('going back from a changed form asks first', async () => {
  const { press, fill } = await openManualEntry();
  await fill('Title', 'Zardoz');

  await press('Back');
  await press('Discard');

  expect(await screen.findByText('Point at the barcode')).toBeOnTheScreen();
});

test('"Search the catalog" carries the code along', async () => {
  const { press } = await openManualEntry();

  await press('Search the catalog');

  expect(await screen.findByText(/3 459379 419178/)).toBeOnTheScreen();
});

describe('catalog suggestions', () => {
  test('choosing one links the edition and gives it a poster and genres', async () => {
    const app = await openManualEntry();
    await app.fill('Title', 'dun');

    await app.press(/Dune.*2021/);

    expect(await saveAndReadEdition(app)).toMatchObject({
      title: 'Dune',
      year: 2021,
      tmdbId: titles.dune.tmdbId,
      coverUrl: titles.dune.posterUrl,
      genres: titles.dune.genres,
      includedTitles: [{ titleId: titles.dune.id }],
    });
  });

  test('a series takes the typed season, and asks for others', async () => {
    const app = await openManualEntry();
    await app.fill('Title', 'breaking bad saison 2');
    await app.press(/Breaking Bad.*Series/);

    await app.press('Season 3');

    expect(await saveAndReadEdition(app)).toMatchObject({
      title: 'Breaking Bad: Seasons 2, 3',
      includedTitles: [{ titleId: titles.breakingBad.id, seasonNumbers: [2, 3] }],
    });
  });

  test('a box set keeps its name and takes several films', async () => {
    const app = await openManualEntry();
    await app.fill('Title', 'Coffret Matrix');
    await app.press(/Matrix Reloaded/);

    await app.press('Add another film or series');
    await app.fill('Add another film or series', 'revol');
    await app.press(/Matrix Revolutions/);

    expect(await saveAndReadEdition(app)).toMatchObject({
      title: 'Coffret Matrix',
      includedTitles: [{ title: 'Matrix Reloaded' }, { title: 'Matrix Revolutions' }],
    });
  });

  test('with the API down, the title is saved as typed', async () => {
    const app = await openManualEntry();
    app.api.setFault({ type: 'refused' });
    await app.fill('Title', 'Dune');
    await screen.findByText(/catalog cannot be reached/);

    expect(await saveAndReadEdition(app)).toMatchObject({ title: 'Dune', includedTitles: [] });
  });
});

describe('the owned check', () => {
  test('it answers while the title is typed', async () => {
    const { fill } = await openManualEntry([editions.shiningDvd]);

    await fill('Title', 'the shining');

    expect(await screen.findByText('You may already own this')).toBeOnTheScreen();
  });

  test('a repeated title waits for a choice, and "Increase quantity" leaves one item', async () => {
    const app = await openManualEntry([editions.shiningDvd]);
    await saveTitle(app, 'shining');

    await app.press('Increase quantity');

    await screen.findByText('Shining: now ×2');
    expect(await app.readItems()).toMatchObject([{ quantity: 2 }]);
  });

  test('"Add this edition too" makes the second item', async () => {
    const app = await openManualEntry([editions.shiningDvd]);
    await saveTitle(app, 'shining');

    await app.press('Add this edition too');

    await screen.findByText('shining added');
    expect(await app.readItems()).toHaveLength(2);
  });

  test('an owned barcode cannot be added again', async () => {
    const app = await openManualEntry([editions.shiningDvd]);
    await app.fill('Barcode', editions.shiningDvd.ean);

    await saveTitle(app, 'Another name');

    await screen.findByRole('button', { name: 'Increase quantity' });
    expect(screen.queryByRole('button', { name: 'Add this edition too' })).toBeNull();
  });
});
