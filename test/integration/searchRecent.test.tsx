import { screen } from '@testing-library/react-native';
import {
  expectResults,
  getSearchField,
  openSearchTab,
  renderSearch,
} from '../support/renderSearch';

describe('recent searches', () => {
  async function renderWithRecent(...texts) {
    const app = await renderSearch();
    for (const text of texts) {
      await app.user.type(getSearchField(), text, { submitEditing: true });
      await app.pressButton('Clear');
    }
    return app;
  }

  function getRecentTexts() {
    return screen
      .queryAllByRole('button', { name: /from recent searches$/ })
      .map((button) => button.props.accessibilityLabel.match(/“(.*)”/)[1]);
  }

  test('list each text once, newest first', async () => {
    await renderWithRecent('dune', 'alien', 'Dune');

    expect(getRecentTexts()).toEqual(['Dune', 'alien']);
  });

  test('include a text whose result was opened, after a restart', async () => {
    const app = await renderSearch();
    await app.searchFor('alien');
    await app.pressButton('Alien, 1979');

    await app.restart();
    await openSearchTab(app);

    expect(getRecentTexts()).toEqual(['alien']);
  });

  test('run again when tapped', async () => {
    const { pressButton } = await renderWithRecent('dune');

    await pressButton('dune');

    await expectResults(['Dune, 2021', 'Dune, 1984']);
  });

  test('can be removed one by one', async () => {
    const { pressButton } = await renderWithRecent('dune', 'alien');

    await pressButton('Remove “dune” from recent searches');

    expect(getRecentTexts()).toEqual(['alien']);
  });

  test('can be cleared', async () => {
    const { pressButton } = await renderWithRecent('dune', 'alien');

    await pressButton('Clear recent searches');

    expect(getRecentTexts()).toEqual([]);
  });
});
