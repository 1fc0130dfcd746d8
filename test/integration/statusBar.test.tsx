import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

/** iOS takes the style from the innermost native screen that sets one. */
function getStatusBarStyle(element) {
  return element && (element.props.statusBarStyle ?? getStatusBarStyle(element.parent));
}

async function chooseAppearance(name) {
  const app = await renderApp();
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
  await app.user.press(await screen.findByRole('button', { name: /^Appearance/ }));
  await app.user.press(screen.getByRole('radio', { name }));
  return app;
}

test.each([
  ['Dark', 'light'],
  ['Light', 'dark'],
])('the %s appearance has a %s status bar', async (appearance, expectedStyle) => {
  await chooseAppearance(appearance);

  expect(getStatusBarStyle(screen.getByRole('heading', { name: 'Settings' }))).toBe(expectedStyle);
});

test('Scan has a light status bar in the light appearance', async () => {
  const { user } = await chooseAppearance('Light');

  await user.press(screen.getByRole('tab', { name: 'Scan' }));

  expect(getStatusBarStyle(await screen.findByRole('heading', { name: 'Scan' }))).toBe('light');
});
