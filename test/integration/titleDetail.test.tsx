import { act, screen, within } from '@testing-library/react-native';
import { saveTitles } from '../../src/database/titles';
import { createStandInApi } from '../support/api/standInApi';
import { buildEdition, buildTitle } from '../support/factories';
import { editions, titles } from '../support/fixtures';
import { renderCollection } from '../support/renderCollection';
import { renderSearch } from '../support/renderSearch';

const TITLE_PATH = '/catalog/titles/';

async function findTile(title, options) {
  const app = await renderSearch(options);
  await app.searchFor(title.title);
  const name = new RegExp(`^${title.title}${title.year === null ? '$' : `, ${title.year}`}`);
  const tile = await screen.findByRole('button', { name });
  return { ...app, openTile: () => app.user.press(tile) };
}

async function openTitle(title, options = {}) {
  const app = await findTile(title, options);
  await app.openTile();
  await screen.findByRole('heading', { name: title.title });
  return app;
}

function openOnlyTitle(title, titleEditions = [], owned = []) {
  const api = createStandInApi({ titles: [title], editions: titleEditions });
  return openTitle(title, { api, owned });
}

async function findRowNames(groupName) {
  const rows = await within(screen.getByLabelText(groupName)).findAllByRole('button', {
    name: /^(Add|Owned ×\d): /,
  });
  return rows.map((row) => row.props.accessibilityLabel);
}

describe('the facts', () => {
  test.each([
    '2021 · 2 h 35',
    'Science fiction',
    titles.dune.overview,
    'Timothée Chalamet, Rebecca Ferguson',
    'Film and series information from TMDB.',
  ])('of a film include "%s"', async (text) => {
    await openTitle(titles.dune);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('of a series give its seasons', async () => {
    await openTitle(titles.breakingBad);

    expect(screen.getByText('2008 · 5 seasons')).toBeOnTheScreen();
  });

  test('that are missing leave no heading and no attribution', async () => {
    await openOnlyTitle(buildTitle({ title: 'Zardoz', tmdbId: null, year: null }));

    expect(screen.getAllByRole('heading')).toHaveLength(1);
    expect(screen.queryByText(/TMDB/)).toBeNull();
  });

  test('More unfolds a long synopsis', async () => {
    const overview = `${'Une longue histoire. '.repeat(20)}Fin.`;
    const { pressButton } = await openOnlyTitle(buildTitle({ overview }));
    expect(screen.queryByText(/Fin\./)).toBeNull();

    await pressButton(/More$/);

    expect(screen.getByText(/Fin\./)).toBeOnTheScreen();
  });
});

describe('the editions', () => {
  test('are grouped by format', async () => {
    await openTitle(titles.dune);

    expect(await findRowNames('4K UHD')).toEqual(['Add: 4K UHD + Blu-ray, Steelbook']);
    expect(await findRowNames('Blu-ray')).toEqual(['Add: Blu-ray, Standard, Warner Bros. · 2022']);
    expect(await findRowNames('DVD')).toEqual(['Add: DVD, Standard']);
  });

  test('list box sets apart', async () => {
    await openTitle(titles.matrix);

    expect(await findRowNames('In box sets')).toEqual(['Add: Blu-ray, Matrix : La Trilogie']);
  });

  test('"Owned ×n" opens the item', async () => {
    const owned = [{ edition: editions.duneDvd, quantity: 2, notes: 'From the flea market' }];
    const { pressButton } = await openTitle(titles.dune, { owned });

    await pressButton('Owned ×2: DVD, Standard');

    expect(await screen.findByText('From the flea market')).toBeOnTheScreen();
  });

  test('"Add" turns into "Owned ×1" after a save', async () => {
    const { pressButton } = await openTitle(titles.dune);

    await pressButton('Add: DVD, Standard');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Owned ×1: DVD/ })).toBeOnTheScreen();
  });

  test('warn that a box set already holds the film in this format', async () => {
    await openTitle(titles.matrix, { owned: [editions.matrixTrilogyBluray] });

    expect(await findRowNames('Blu-ray')).toEqual([
      'Add: Blu-ray, Standard, Already owned in this format',
    ]);
  });

  test('that look alike show their barcodes', async () => {
    const title = buildTitle();
    await openOnlyTitle(title, [
      buildEdition({ titles: [title], ean: '3459379419178' }),
      buildEdition({ titles: [title] }),
    ]);

    expect(screen.getByText('3 459379 419178')).toBeOnTheScreen();
  });

  test('one that the catalog lacks opens Manual Entry on the title', async () => {
    const { pressButton } = await openTitle(titles.alien);

    await pressButton(/My edition is not listed/);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Alien');
  });
});

describe('a long series', () => {
  const series = buildTitle({ title: 'Friends', mediaType: 'tv' });
  const seasonEditions = Array.from({ length: 12 }, (_, index) =>
    buildEdition({ titles: [series], seasonNumbers: [12 - index], format: 'dvd' }),
  );

  test('starts with its first seasons and the owned ones', async () => {
    await openOnlyTitle(series, seasonEditions, [seasonEditions[2]]);

    expect(await findRowNames('DVD')).toEqual([
      'Add: DVD, Season 1',
      'Add: DVD, Season 2',
      'Add: DVD, Season 3',
      'Add: DVD, Season 4',
      'Owned ×1: DVD, Season 10',
    ]);
  });

  test('shows its other editions on request', async () => {
    const { pressButton } = await openOnlyTitle(series, seasonEditions);

    await pressButton('Show 8 more editions');

    expect(await findRowNames('DVD')).toHaveLength(12);
  });
});

describe('the collection', () => {
  test('is summed up by format and season', async () => {
    const owned = [editions.breakingBadSeason1Dvd, editions.breakingBadSeason2Bluray];
    await openTitle(titles.breakingBad, { owned });

    expect(
      await screen.findByText('On your shelf: Blu-ray (Season 2), DVD (Season 1)'),
    ).toBeOnTheScreen();
  });

  test('gives the manual editions that are linked to the title', async () => {
    const edition = buildEdition({ titles: [titles.alien], format: 'dvd', source: 'manual' });
    await openTitle(titles.alien, { owned: [edition] });

    expect(await screen.findByRole('heading', { name: 'Your own editions' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Owned ×1: DVD, Alien' })).toBeOnTheScreen();
  });

  test('gives an unlinked item of the same name as a possible match only', async () => {
    const edition = buildEdition({ titles: [], title: 'Alien', source: 'manual', ean: null });
    await openTitle(titles.alien, { owned: [edition] });

    expect(await screen.findByText('You may already own this')).toBeOnTheScreen();
    expect(screen.queryByText(/On your shelf|Owned ×/)).toBeNull();
  });
});

describe('states', () => {
  test('a skeleton shows while the title loads', async () => {
    const { api, openTile } = await findTile(titles.alien);
    api.holdRequests(TITLE_PATH);

    await openTile();

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('a failed request succeeds on retry', async () => {
    const { api, openTile, pressButton } = await findTile(titles.alien);
    api.setFault({ type: 'failed', status: 500 }, TITLE_PATH);
    await openTile();
    await screen.findByText('The catalog is not answering');

    api.clearFaults();
    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Alien' })).toBeOnTheScreen();
  });

  test('a title that left the catalog says so', async () => {
    const { api, openTile } = await findTile(titles.alien);
    api.catalog.titles = [];

    await openTile();

    expect(await screen.findByText('This title has left the catalog')).toBeOnTheScreen();
  });

  test('offline, a title that is not stored needs a connection', async () => {
    const { services, openTile } = await findTile(titles.alien);
    await act(async () => services.connectivity.setIsOnline(false));

    await openTile();

    expect(await screen.findByText('This page needs a connection')).toBeOnTheScreen();
  });

  test('offline, an owned title opens from its stored copy', async () => {
    const { user, database } = await renderCollection([editions.duneDvd], { isOnline: false });
    await saveTitles(database, [
      { ...titles.dune, editions: [editions.duneDvd, editions.duneBluray] },
    ]);
    await user.press(screen.getByRole('button', { name: /^Dune, DVD/ }));

    await user.press(await screen.findByRole('button', { name: /Film · 2021/ }));

    expect(await screen.findByText(/copy saved on this device/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^Add: Blu-ray/ })).toBeOnTheScreen();
  });

  test.each([/^Add: Blu-ray/, /My edition is not listed/])(
    'offline without Premium, %s explains that the collection is read-only',
    async (name) => {
      const { services, pressButton } = await openTitle(titles.alien);
      await act(async () => services.connectivity.setIsOnline(false));

      await pressButton(name);

      expect(await screen.findByRole('heading', { name: 'You are offline' })).toBeOnTheScreen();
    },
  );
});
