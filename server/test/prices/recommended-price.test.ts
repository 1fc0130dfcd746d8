import { expect, test } from 'vitest';
import { computeRecommendedPrice } from '../../src/prices/recommended-price.js';

test.each([
  { rule: 'is the median, not the mean', cents: [2000, 1000, 1200], expected: 12 },
  { rule: 'sorts prices as numbers', cents: [900, 10_000, 2000], expected: 20 },
  {
    rule: 'averages the middle pair of an even count',
    cents: [500, 1000, 1400, 9000],
    expected: 12,
  },
  { rule: 'rounds €12.25 up', cents: [1225, 1225, 1225], expected: 12.5 },
  { rule: 'rounds €12.245 down', cents: [1200, 1224, 1225, 1300], expected: 12 },
  { rule: 'rounds €12.75 up', cents: [1275, 1275, 1275], expected: 13 },
  { rule: 'is null with 2 samples', cents: [1000, 1200], expected: null },
  { rule: 'is null with no sample', cents: [], expected: null },
])('the recommended price $rule', ({ cents, expected }) => {
  expect(computeRecommendedPrice(cents)).toBe(expected);
});
