import { screen } from '@testing-library/react-native';
import { expectResults, openSearchTab, renderSearch } from '../support/renderSearch';

async function openFilters() {
  const app = await renderSearch({ entitlement: 'active' });
  await app.pressButton('Filters');
  return app;
}

async function applyOption({ user, pressButton }, name) {
  await user.press(screen.getByRole('radio', { name }));
  await pressButton('Show results');
}

async function applyYears({ user, pressButton }, yearFrom, yearTo) {
  await user.paste(screen.getByLabelText('From year'), yearFrom);
  await user.paste(screen.getByLabelText('To year'), yearTo);
  await pressButton('Show results');
}

async function restartWith(app, entitlement) {
  await app.services.billing.setEntitlement(entitlement);
  await app.restart();
  await openSearchTab(app);
}

test('a free user who taps the filters gets the Paywall', async () => {
  const { pressButton } = await renderSearch();

  await pressButton('Filters, Premium feature');

  expect(await screen.findByText('Get straight to the right disc')).toBeOnTheScreen();
});

test.each([
  ['4K UHD', 'Dune, 2021'],
  ['Series', 'Breaking Bad, 2008, Series'],
])('the option %s alone lists its titles', async (option, expectedName) => {
  const app = await openFilters();

  await applyOption(app, option);

  await expectResults([expectedName]);
});

test('a year range includes both of its ends', async () => {
  const app = await openFilters();

  await applyYears(app, '1979', '1980');

  await expectResults(['Alien, 1979', 'Shining, 1980']);
});

test('a decade fills the year range', async () => {
  const { pressButton } = await openFilters();

  await pressButton('1980s');
  await pressButton('Show results');

  expect(await screen.findByRole('button', { name: '1980–1989, selected' })).toBeOnTheScreen();
});

test.each([
  ['2000', '1990', 'This year is before the first one.'],
  ['19', '', 'Enter a year from 1870 to 2100.'],
  ['1990', 'abcd', 'Enter a year from 1870 to 2100.'],
])('the years "%s" to "%s" are refused', async (yearFrom, yearTo, message) => {
  const app = await openFilters();

  await applyYears(app, yearFrom, yearTo);

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  expect(app.getSearchRequests()).toEqual([]);
});

test('a filter is removed by its chip', async () => {
  const app = await openFilters();
  await applyOption(app, '4K UHD');
  await app.searchFor('dune');

  await app.pressButton('4K UHD, selected');

  await expectResults(['Dune, 2021', 'Dune, 1984']);
});

test('Reset clears the filters', async () => {
  const app = await openFilters();
  await applyOption(app, 'Series');
  await app.pressButton('Filters, 1 active');

  await app.pressButton('Reset');
  await app.pressButton('Show results');

  expect(await screen.findByRole('heading', { name: 'Browse by genre' })).toBeOnTheScreen();
});

test('after a restart a stored filter is shown above the genre tiles', async () => {
  const app = await openFilters();
  await applyOption(app, '4K UHD');

  await restartWith(app, 'active');

  expect(screen.getByRole('button', { name: '4K UHD, selected' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Browse by genre' })).toBeOnTheScreen();
});

test('a stored filter is not applied without Premium', async () => {
  const app = await openFilters();
  await applyOption(app, '4K UHD');
  await restartWith(app, 'expired');

  await app.searchFor('dune');

  await expectResults(['Dune, 2021', 'Dune, 1984']);
});

test('a stored filter applies again when Premium returns', async () => {
  const app = await openFilters();
  await applyOption(app, '4K UHD');
  await restartWith(app, 'expired');
  await restartWith(app, 'lifetime');

  await app.searchFor('dune');

  await expectResults(['Dune, 2021']);
});
