import { screen, waitFor } from '@testing-library/react-native';
import { buildEdition } from '../support/factories';
import { editions, UNKNOWN_BARCODE } from '../support/fixtures';
import { renderSearch } from '../support/renderSearch';

const CARRIED_LABEL = 'Barcode 3 459379 419178';

describe('a typed barcode', () => {
  test('finds its edition, whatever the genre', async () => {
    const { searchFor, pressButton } = await renderSearch();
    await pressButton('Horror');

    await searchFor(editions.duneDvd.ean);

    expect(await screen.findByRole('button', { name: 'Add: DVD, Dune' })).toBeOnTheScreen();
  });

  test('leads to the page of each title in the case', async () => {
    const { searchFor, pressButton } = await renderSearch();
    await searchFor(editions.matrixTrilogyBluray.ean);

    await pressButton(/^Matrix Reloaded/);

    expect(await screen.findByRole('heading', { name: 'Matrix Reloaded' })).toBeOnTheScreen();
  });

  test('finds an owned disc that the catalog lacks', async () => {
    const edition = buildEdition({
      titles: [],
      title: 'Zardoz',
      source: 'manual',
      ean: UNKNOWN_BARCODE,
    });
    const { searchFor } = await renderSearch({ owned: [edition] });

    await searchFor('3 459379 419178');

    expect(await screen.findByRole('button', { name: /^Owned ×1: .*Zardoz/ })).toBeOnTheScreen();
  });

  test('that is unknown offers Manual Entry with the code', async () => {
    const { searchFor, pressButton } = await renderSearch();
    await searchFor(UNKNOWN_BARCODE);

    await pressButton('Add it manually');

    expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue(UNKNOWN_BARCODE);
  });

  test('with a wrong check digit is called unreadable', async () => {
    const { searchFor } = await renderSearch();

    await searchFor('780273072192');

    expect(await screen.findByText('Barcode unreadable, try again')).toBeOnTheScreen();
  });

  test('is not called unknown when a Wi-Fi portal answers 404', async () => {
    const { api, searchFor } = await renderSearch();
    api.addRoute('GET', '/catalog/ean/{code}', () => new Response('Not found', { status: 404 }));

    await searchFor(editions.duneDvd.ean);

    expect(await screen.findByText('The catalog is not answering')).toBeOnTheScreen();
  });

  test('whose lookup failed is found on retry', async () => {
    const { api, searchFor, pressButton } = await renderSearch();
    api.setFault({ type: 'failed', status: 503 });
    await searchFor(editions.duneDvd.ean);
    await screen.findByText('The catalog is not answering');

    api.clearFaults();
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Add: DVD, Dune' })).toBeOnTheScreen();
  });
});

describe('a carried barcode', () => {
  async function renderWithCarriedBarcode() {
    const app = await renderSearch();
    await app.searchFor(UNKNOWN_BARCODE);
    await app.pressButton('Search by title');
    await screen.findByText(CARRIED_LABEL);
    await app.searchFor('alien');
    return app;
  }

  test('reaches Manual Entry through Title Detail', async () => {
    const { pressButton } = await renderWithCarriedBarcode();

    await pressButton('Alien, 1979');
    await pressButton('Add it with this barcode');

    expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue(UNKNOWN_BARCODE);
  });

  test('that the user dropped does not reach Manual Entry', async () => {
    const { pressButton } = await renderWithCarriedBarcode();

    await pressButton('Search without this barcode');
    await pressButton('Alien, 1979');
    await pressButton(/My edition is not listed/);

    expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue('');
  });

  test('is dropped once a disc is saved with it', async () => {
    const { user, pressButton } = await renderWithCarriedBarcode();
    await pressButton('Alien, 1979');
    await pressButton('Add it with this barcode');
    await user.press(await screen.findByRole('radio', { name: 'DVD' }));

    await pressButton('Save');

    await waitFor(() =>
      expect(screen.queryAllByText(/3 459379 419178/, { includeHiddenElements: true })).toEqual([]),
    );
  });
});
