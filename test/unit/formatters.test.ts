import { createFormatters } from '../../src/i18n/useFormatters';

test.each([
  ['fr-FR', '2026-03-01', '1er mars 2026'],
  ['fr-FR', '2026-03-11', '11 mars 2026'],
  ['en-GB', '2026-03-01', '1 March 2026'],
])('%s writes %s as %s', (locale, date, expected) => {
  expect(createFormatters(locale).formatDate(date)).toBe(expected);
});
