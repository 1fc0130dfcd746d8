import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildSaveEditions } from '../../src/database/editions';
import { findMissingTitleIds } from '../../src/database/titles';
import { createStandInApi } from '../support/api/standInApi';
import { buildEdition } from '../support/factories';
import { editions, titles, UNKNOWN_BARCODE } from '../support/fixtures';
import { renderScan, type RenderedScan } from '../support/renderScan';

const OWNED = 'Already in your collection';
const NOT_OWNED = 'Not in your collection';
const OTHER_FORMAT = 'You own this title on another format';
const UNREACHABLE = 'Other editions could not be checked';

const getLookups = ({ api }: RenderedScan) =>
  api.requestLog.filter((line) => line.includes('/catalog/ean/'));

async function goOfflineOnceCached({ database, services }: RenderedScan) {
  await waitFor(async () => expect(await findMissingTitleIds(database)).toEqual([]));
  await act(async () => services.connectivity.setIsOnline(false));
}

describe('the answer', () => {
  const unlinkedDune = buildEdition({ titles: [], title: 'dune', source: 'manual', ean: null });

  test.each([
    ['same_edition', editions.duneBluray, editions.duneBluray, OWNED, 'success'],
    ['same_format', editions.dune4kPack, editions.duneBluray, OWNED, 'heavy'],
    ['other_format', editions.duneDvd, editions.duneBluray, OTHER_FORMAT, 'warning'],
    [
      'partially_owned',
      editions.matrixBluray,
      editions.matrixTrilogyBluray,
      'You own 1 of these 3 films',
      'medium',
    ],
    ['possible_match', unlinkedDune, editions.duneBluray, 'You may already own this', 'rigid'],
    ['not_owned', editions.dune1984Bluray, editions.duneBluray, NOT_OWNED, 'light'],
  ])(
    '%s has its banner, haptic and announcement',
    async (_status, owned, scanned, text, haptic) => {
      const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
      const app = await renderScan([owned]);

      await app.scanEdition(scanned);

      expect(await screen.findByText(text)).toBeOnTheScreen();
      expect(app.services.haptics.play.mock.calls).toEqual([[haptic]]);
      expect(announce.mock.calls).toEqual([[expect.stringContaining(text)]]);
    },
  );

  test('a film of an owned box set links to the box set', async () => {
    const app = await renderScan([{ edition: editions.matrixTrilogyBluray, notes: 'Top row' }]);
    await app.scanEdition(editions.matrixBluray);

    await app.press(/Matrix : La Trilogie · Blu-ray ×1/, 'link');

    expect(await screen.findByText('Top row')).toBeOnTheScreen();
  });

  test.each([
    ['018111275491', '0018111275491'],
    ['0018111275491', '018111275491'],
  ])('a disc saved as %s is owned when scanned as %s', async (savedCode, scannedCode) => {
    const api = createStandInApi({ editions: [buildEdition({ ean: '0018111275491' })] });
    const app = await renderScan([], { api });
    await app.scanCode(savedCode);
    await app.press('Save');

    await app.typeCode(scannedCode);

    expect(await screen.findByText(OWNED)).toBeOnTheScreen();
  });

  test('an owned barcode makes no request', async () => {
    const app = await renderScan([editions.duneBluray]);

    await app.scanEdition(editions.duneBluray);

    await screen.findByText(OWNED);
    expect(getLookups(app)).toEqual([]);
  });

  test('a UPC followed by an add-on symbol is looked up as the main code', async () => {
    const app = await renderScan();

    await app.scanCode('01811127549151299');

    await waitFor(() => expect(getLookups(app)).toEqual(['GET /catalog/ean/0018111275491']));
  });

  test('a disc that was just saved is never shown as not owned on its next scan', async () => {
    const app = await renderScan();
    await app.scanEdition(editions.duneBluray);
    await app.press('Save');
    app.services.haptics.play.mockClear();

    await app.typeCode(editions.duneBluray.ean);

    await screen.findByText(OWNED);
    expect(app.services.haptics.play).not.toHaveBeenCalledWith('light');
  });

  test('a failed read of the collection is an error, not "not owned"', async () => {
    const app = await renderScan([editions.duneDvd]);
    jest.spyOn(app.services.database, 'query').mockRejectedValue(new Error('disk I/O error'));

    await app.scanEdition(editions.duneBluray);

    expect(await screen.findByText('Your collection could not be checked')).toBeOnTheScreen();
  });
});

describe('with no network', () => {
  test('a free user in airplane mode sees that an owned disc is owned', async () => {
    const app = await renderScan([editions.duneBluray], { isOnline: false });

    await app.scanEdition(editions.duneBluray);

    expect(await screen.findByText(OWNED)).toBeOnTheScreen();
  });

  test('another edition of an owned title is recognized', async () => {
    const app = await renderScan([editions.duneBluray]);
    await goOfflineOnceCached(app);

    await app.scanEdition(editions.duneDvd);

    expect(await screen.findByText(OTHER_FORMAT)).toBeOnTheScreen();
  });

  test('the other editions are on the device when the connection drops right at Save', async () => {
    const app = await renderScan();
    await app.scanEdition(editions.duneBluray);
    await screen.findByText(NOT_OWNED);
    await waitFor(() => expect(app.api.requestLog).toContain('POST /catalog/titles/batch'));
    await act(async () => app.services.connectivity.setIsOnline(false));
    await app.press('Save');
    await screen.findByText('Dune added');

    await app.scanEdition(editions.duneDvd);

    expect(await screen.findByText(OTHER_FORMAT)).toBeOnTheScreen();
  });

  test('a free user is told why before any form opens', async () => {
    const app = await renderScan([editions.duneBluray]);
    await goOfflineOnceCached(app);
    await app.scanEdition(editions.duneDvd);

    await app.press('Add to collection');

    expect(await screen.findByText('You are offline')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Purchase price')).toBeNull();
  });

  test('a premium user can add a stored edition', async () => {
    const app = await renderScan([editions.duneBluray], { entitlement: 'lifetime' });
    await goOfflineOnceCached(app);
    await app.scanEdition(editions.duneDvd);

    await app.press('Save');

    expect(await screen.findByText('Dune added')).toBeOnTheScreen();
  });

  test('a failed lookup is repeated when the connection returns', async () => {
    const app = await renderScan([], { isOnline: false });
    await app.scanEdition(editions.duneBluray);
    await screen.findByText(UNREACHABLE);

    await act(async () => app.services.connectivity.setIsOnline(true));

    expect(await screen.findByText(NOT_OWNED)).toBeOnTheScreen();
  });
});

describe('when the API fails', () => {
  test.each([
    { type: 'refused' },
    { type: 'failed', status: 503 },
    { type: 'slow', delayMs: 60_000 },
  ] as const)('a $type lookup never says "not owned"', async (fault) => {
    const app = await renderScan();
    app.api.setFault(fault);

    await app.scanEdition(editions.duneBluray);

    expect(await screen.findByText(UNREACHABLE)).toBeOnTheScreen();
    expect(screen.queryByText(NOT_OWNED)).toBeNull();
    expect(app.services.haptics.play.mock.calls).toEqual([['error']]);
  });

  test('a 404 page from a Wi-Fi portal is not an unknown barcode', async () => {
    const app = await renderScan();
    app.api.addRoute('GET', '/catalog/ean/{code}', () => new Response('<html>', { status: 404 }));

    await app.scanCode(UNKNOWN_BARCODE);

    expect(await screen.findByText(UNREACHABLE)).toBeOnTheScreen();
  });

  test('"Try again" keeps the code', async () => {
    const app = await renderScan();
    app.api.setFault({ type: 'refused' });
    await app.scanEdition(editions.duneBluray);
    await screen.findByText(UNREACHABLE);
    app.api.clearFaults();

    await app.press('Try again');

    expect(await screen.findByText(NOT_OWNED)).toBeOnTheScreen();
  });

  test('manual entry keeps the code', async () => {
    const app = await renderScan();
    app.api.setFault({ type: 'refused' });
    await app.scanEdition(editions.duneBluray);

    await app.press('Enter it manually');

    expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue(editions.duneBluray.ean);
  });

  test('"Find on my shelf" opens the search of the collection', async () => {
    const app = await renderScan([editions.alienBluray]);
    app.api.setFault({ type: 'refused' });
    await app.scanEdition(editions.duneBluray);
    await screen.findByText(UNREACHABLE);

    await app.press('Find on my shelf');

    expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
  });

  test('after a cancelled slow lookup, only the next disc is shown', async () => {
    const app = await renderScan();
    const release = app.api.holdRequests(`/catalog/ean/${editions.duneBluray.ean}`);
    await app.scanEdition(editions.duneBluray);
    await app.press('Close');
    await app.scanEdition(editions.alienBluray);
    await screen.findByText('Alien');

    await act(async () => release());

    expect(screen.getByText('Alien')).toBeOnTheScreen();
    expect(screen.queryByText('Dune')).toBeNull();
  });
});

describe('one barcode for two editions', () => {
  const theatrical = buildEdition({ titles: [titles.alien], editionName: 'Version cinéma' });
  const extended = buildEdition({
    titles: [titles.shining],
    editionName: 'Version longue',
    ean: theatrical.ean,
  });
  const createApi = () => createStandInApi({ editions: [theatrical, extended] });

  test('the user picks one', async () => {
    const app = await renderScan([], { api: createApi() });
    await app.scanEdition(theatrical);

    await app.press(/Version longue/);
    await app.press('Save');

    await screen.findByText('Shining added');
    expect(await app.readItems()).toMatchObject([{ edition: extended }]);
  });

  test('the user is still asked when only one of them was on the device', async () => {
    const app = await renderScan([], { api: createApi() });
    await app.database.write(buildSaveEditions([theatrical]), 'download');

    await app.scanEdition(theatrical);

    expect(await screen.findByText('Which edition is it?')).toBeOnTheScreen();
  });

  test('the second one can be reached once the first is owned', async () => {
    const app = await renderScan([], { api: createApi() });
    await app.scanEdition(theatrical);
    await app.press(/Version cinéma/);
    await app.press('Save');
    await app.typeCode(theatrical.ean);
    await screen.findByText(OWNED);

    await app.press(/Not this one\?/);
    await app.press(/Version longue/);

    expect(await screen.findByText(NOT_OWNED)).toBeOnTheScreen();
  });
});
