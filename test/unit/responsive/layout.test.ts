import { getCoverGrid } from '../../../src/responsive/coverGrid';
import { getLayout } from '../../../src/responsive/layout';

test.each([
  [390, 844, { isTablet: false, isLandscape: false, hasRail: false, hasTwoPanes: false }],
  [932, 430, { isTablet: false, isLandscape: true, hasRail: true, hasTwoPanes: false }],
  [820, 1180, { isTablet: true, isLandscape: false, hasRail: true, hasTwoPanes: false }],
  [1180, 820, { isTablet: true, isLandscape: true, hasRail: true, hasTwoPanes: true }],
])('the layout of a %i × %i window', (width, height, expectedLayout) => {
  expect(getLayout(width, height)).toEqual(expectedLayout);
});

test('a small phone has three columns', () => {
  expect(getCoverGrid(360, false, 1).columnCount).toBe(3);
});

test('text at 200% gets two columns', () => {
  expect(getCoverGrid(390, false, 2).columnCount).toBe(2);
});
