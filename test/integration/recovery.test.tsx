import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

async function launchWithFailingDatabase() {
  const device = await createTestDevice();
  jest
    .spyOn(device.services.database, 'executeBatch')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  return renderApp({ device });
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test('a failure at launch is reported', async () => {
  const { services } = await launchWithFailingDatabase();

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(Error), 'renderApp');
});

test('the recovery screen restarts the app', async () => {
  const { user } = await launchWithFailingDatabase();

  await user.press(await screen.findByRole('button', { name: 'Restart' }));

  expect(await screen.findByText('Your shelf is empty')).toBeOnTheScreen();
});
