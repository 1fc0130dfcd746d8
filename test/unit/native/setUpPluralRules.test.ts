beforeAll(() => {
  // Leaves only the Intl constructors that Hermes has.
  for (const name of ['PluralRules', 'Locale', 'ListFormat', 'RelativeTimeFormat']) {
    Reflect.deleteProperty(Intl, name);
  }
  require('../../../src/services/native/setUpPluralRules');
});

test.each([
  ['fr', 0, 'one'],
  ['fr', 2, 'other'],
  ['en', 0, 'other'],
  ['en', 1, 'one'],
])('in %s, the count %d has the category "%s"', (language, count, expected) => {
  expect(new Intl.PluralRules(language).select(count)).toBe(expected);
});
