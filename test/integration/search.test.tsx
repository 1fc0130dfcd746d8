import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createStandInApi } from '../support/api/standInApi';
import { buildErrorResponse } from '../support/api/router';
import { buildEdition } from '../support/factories';
import { editions, titles } from '../support/fixtures';
import { TABLET_WINDOW } from '../support/renderApp';
import {
  expectResults,
  getResultNames,
  getSearchField,
  renderSearch,
} from '../support/renderSearch';

const SEARCH_PATH = '/catalog/search';
const DUNE_RESULTS = ['Dune, 2021', 'Dune, 1984'];

function buildPage(pageTitles, overrides = {}) {
  return { titles: pageTitles, nextCursor: null, correctedQuery: null, ...overrides };
}

describe('typing', () => {
  test('lists the matching titles', async () => {
    const { searchFor } = await renderSearch();

    await searchFor('dune');

    await expectResults(DUNE_RESULTS);
  });

  test('sends one request for keystrokes that follow each other', async () => {
    const { getSearchRequests } = await renderSearch();
    jest.useFakeTimers();

    for (const text of ['d', 'du', 'dun', 'dune']) {
      await fireEvent.changeText(getSearchField(), text);
      await act(() => jest.advanceTimersByTimeAsync(100));
    }
    await act(() => jest.advanceTimersByTimeAsync(1000));
    jest.useRealTimers();

    expect(getSearchRequests()).toEqual([{ q: 'dune' }]);
  });

  test('aborts the request of the previous text', async () => {
    const { api, searchFor } = await renderSearch();
    const signals = [];
    api.addRoute('GET', SEARCH_PATH, ({ request }) => {
      signals.push(request.signal);
      return new Promise(() => {});
    });
    await searchFor('dune');
    await waitFor(() => expect(signals).toHaveLength(1));

    await searchFor('alien');

    await waitFor(() => expect(signals.map((signal) => signal.aborted)).toEqual([true, false]));
  });

  test('keeps the previous covers while the new ones load', async () => {
    const { api, searchFor } = await renderSearch();
    await searchFor('dune');
    await expectResults(DUNE_RESULTS);
    api.holdRequests(SEARCH_PATH);

    await searchFor('alien');
    await screen.findByLabelText('Searching');

    expect(getResultNames()).toEqual(DUNE_RESULTS);
  });

  test('after the field was cleared shows a skeleton, not the earlier covers', async () => {
    const { api, searchFor, pressButton } = await renderSearch();
    await searchFor('dune');
    await expectResults(DUNE_RESULTS);
    await pressButton('Clear');
    api.holdRequests(SEARCH_PATH);

    await searchFor('alien');

    expect(await screen.findByRole('progressbar', { name: 'Searching' })).toBeOnTheScreen();
    expect(getResultNames()).toEqual([]);
  });

  test('a typo names the text that was searched', async () => {
    const { api, searchFor } = await renderSearch();
    api.addRoute('GET', SEARCH_PATH, () => buildPage([titles.alien], { correctedQuery: 'alien' }));

    await searchFor('alein');

    expect(await screen.findByText('Showing results for “alien”')).toBeOnTheScreen();
  });
});

describe('genres', () => {
  test('a tile lists its genre', async () => {
    const { pressButton } = await renderSearch();

    await pressButton('Horror');

    await expectResults(['Alien, 1979', 'Shining, 1980']);
  });

  test('a chip narrows the text', async () => {
    const { searchFor, pressButton } = await renderSearch();
    await searchFor('dune');
    await expectResults(DUNE_RESULTS);

    await pressButton('Adventure');

    await expectResults(['Dune, 2021']);
  });

  test('removing the genre returns to the tiles', async () => {
    const { pressButton } = await renderSearch();
    await pressButton('Horror');

    await pressButton('Horror, selected');

    expect(screen.getByRole('heading', { name: 'Browse by genre' })).toBeOnTheScreen();
  });

  test('the tiles work when their covers fail to load', async () => {
    const api = createStandInApi();
    api.setFault({ type: 'failed', status: 500 }, '/catalog/genres');
    const { pressButton } = await renderSearch({ api });

    await pressButton('Crime');

    await expectResults(['Breaking Bad, 2008, Series']);
  });
});

describe('the Owned tick', () => {
  test('marks the owned film and not its remake', async () => {
    const { searchFor } = await renderSearch({ owned: [editions.dune1984Bluray] });

    await searchFor('dune');

    await expectResults(['Dune, 2021', 'Dune, 1984, Owned']);
  });

  test('marks a film of an owned box set', async () => {
    const { searchFor } = await renderSearch({ owned: [editions.matrixTrilogyBluray] });

    await searchFor('reloaded');

    await expectResults(['Matrix Reloaded, 2003, Owned']);
  });

  test('gives way to a question for an unlinked item of the same name', async () => {
    const edition = buildEdition({ titles: [], title: 'alien', source: 'manual', ean: null });
    const { searchFor } = await renderSearch({ owned: [edition] });

    await searchFor('alien');

    await expectResults(['Alien, 1979, You may already own this']);
  });

  test('appears as soon as an edition is added', async () => {
    const { searchFor, pressButton } = await renderSearch({ windowSize: TABLET_WINDOW });
    await searchFor('alien');

    await pressButton(/^Add: Blu-ray/);
    await pressButton('Save');

    await expectResults(['Alien, 1979, Owned']);
  });
});

describe('paging', () => {
  function serveTwoPages(api, answerSecondPage) {
    api.addRoute('GET', SEARCH_PATH, ({ query }) =>
      query.has('cursor') ? answerSecondPage() : buildPage([titles.dune], { nextCursor: 'next' }),
    );
  }

  test('the end of the grid loads the next page', async () => {
    const { api, searchFor } = await renderSearch();
    serveTwoPages(api, () => buildPage([titles.dune1984]));

    await searchFor('dune');

    await expectResults(DUNE_RESULTS);
  });

  test('a failed page keeps the covers and loads on retry', async () => {
    const { api, searchFor, pressButton } = await renderSearch();
    serveTwoPages(api, () => buildErrorResponse(503, 'service_unavailable'));
    await searchFor('dune');
    await screen.findByText('More titles could not be loaded.');
    expect(getResultNames()).toEqual(['Dune, 2021']);

    serveTwoPages(api, () => buildPage([titles.dune1984]));
    await pressButton('Try again');

    await expectResults(DUNE_RESULTS);
  });
});

describe('states', () => {
  test('no result offers Manual Entry with the text', async () => {
    const { searchFor, pressButton } = await renderSearch();
    await searchFor('Zardoz');

    await pressButton('Add it manually');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Zardoz');
  });

  test('no result in a genre offers the whole catalog', async () => {
    const { searchFor, pressButton } = await renderSearch();
    await pressButton('Horror');
    await searchFor('dune');

    await pressButton('Search the whole catalog');

    await expectResults(DUNE_RESULTS);
  });

  test('a failed search replaces the previous covers and succeeds on retry', async () => {
    const { api, searchFor, pressButton } = await renderSearch();
    await searchFor('alien');
    await expectResults(['Alien, 1979']);
    api.setFault({ type: 'refused' });
    await searchFor('dune');
    await screen.findByText('The catalog is not answering');

    api.clearFaults();
    await pressButton('Try again');

    await expectResults(DUNE_RESULTS);
  });

  test('offline, the screen says that it needs a connection', async () => {
    await renderSearch({ isOnline: false });

    expect(screen.getByRole('heading', { name: 'Search needs a connection' })).toBeOnTheScreen();
  });

  test('a text typed offline is searched on reconnection', async () => {
    const { services, searchFor } = await renderSearch({ isOnline: false });
    await searchFor('dune');

    await act(async () => services.connectivity.setIsOnline(true));

    await expectResults(DUNE_RESULTS);
  });

  test('loaded covers stay when the connection drops', async () => {
    const { services, searchFor } = await renderSearch();
    await searchFor('dune');
    await expectResults(DUNE_RESULTS);

    await act(async () => services.connectivity.setIsOnline(false));

    expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
    expect(getResultNames()).toEqual(DUNE_RESULTS);
  });
});

test('a text from "Find on my shelf" replaces the current search', async () => {
  const { user, pressButton } = await renderSearch({ owned: [editions.alienBluray] });
  await pressButton('Horror');
  await user.press(screen.getByRole('tab', { name: 'Collection' }));
  await pressButton('Find on my shelf');
  await user.paste(screen.getByRole('searchbox'), 'dune');

  await pressButton('Search the catalog');

  await expectResults(DUNE_RESULTS);
  expect(getSearchField()).toHaveDisplayValue('dune');
});
