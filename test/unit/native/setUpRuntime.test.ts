let mockEnvironmentAtExpoLoad: object;

jest.mock('expo', () => {
  const { EXPO_OS, EXPO_PUBLIC_USE_RN_FETCH } = process.env;
  mockEnvironmentAtExpoLoad = { EXPO_OS, EXPO_PUBLIC_USE_RN_FETCH };
  return {};
});

beforeAll(() => {
  // Leaves only the Intl constructors that Hermes has.
  for (const name of ['PluralRules', 'Locale', 'ListFormat', 'RelativeTimeFormat']) {
    Reflect.deleteProperty(Intl, name);
  }
  require('../../../src/services/native/setUpRuntime');
});

test('sets the platform and the fetch flag before Expo loads', () => {
  expect(mockEnvironmentAtExpoLoad).toEqual({
    EXPO_OS: 'ios',
    EXPO_PUBLIC_USE_RN_FETCH: '1',
  });
});

test.each([
  ['fr', 0, 'one'],
  ['fr', 1001, 'other'],
  ['en', 0, 'other'],
  ['en', 1, 'one'],
  ['en', 1001, 'other'],
])('in %s, the count %d has the plural category "%s"', (language, count, expected) => {
  expect(new Intl.PluralRules(language).select(count)).toBe(expected);
});
