import { screen } from '@testing-library/react-native';
import { resizeWindow, TABLET_WINDOW } from '../support/renderApp';
import { getResultNames, renderSearch } from '../support/renderSearch';

describe('two panes', () => {
  test('the pane opens on the first result', async () => {
    const { pressButton } = await renderSearch({ windowSize: TABLET_WINDOW });

    await pressButton('Horror');

    expect(await screen.findByRole('heading', { name: 'Alien' })).toBeOnTheScreen();
  });

  test('a tapped result opens beside the grid', async () => {
    const { pressButton } = await renderSearch({ windowSize: TABLET_WINDOW });
    await pressButton('Horror');

    await pressButton('Shining, 1980');

    expect(await screen.findByRole('heading', { name: 'Shining' })).toBeOnTheScreen();
    expect(getResultNames()).toEqual(['Alien, 1979', 'Shining, 1980']);
  });

  test('a rotation that removes the pane keeps the open Add Sheet', async () => {
    const { user, searchFor, pressButton } = await renderSearch({ windowSize: TABLET_WINDOW });
    await searchFor('alien');
    await pressButton(/^Add: Blu-ray/);
    await user.paste(await screen.findByLabelText('Notes'), 'Gift');

    await resizeWindow({ width: TABLET_WINDOW.height, height: TABLET_WINDOW.width });

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Gift');
  });
});
