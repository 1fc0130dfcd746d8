import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

it('opens on the Collection tab again after a restart', async () => {
  const { user, restart } = await renderApp();
  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  await restart();

  expect(screen.getByRole('tab', { name: 'Collection' })).toBeSelected();
});
