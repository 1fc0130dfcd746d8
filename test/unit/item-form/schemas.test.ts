import { DEFAULT_ITEM_FIELDS } from '../../../src/database/collectionItem';
import { toItemInput } from '../../../src/features/item-form/itemSchema';
import { manualEntrySchema } from '../../../src/features/manual-entry/manualEntrySchema';

const VALID_INPUT = {
  ...toItemInput(DEFAULT_ITEM_FIELDS, { format: 'dvd', photoUri: null, language: 'en' }),
  title: 'Dune',
  barcode: '',
  year: '',
  linkedTitles: [],
};

test.each([
  ['purchasePriceCents', '12,50', 1250],
  ['purchasePriceCents', '12.50', 1250],
  ['purchasePriceCents', '12,50 €', 1250],
  ['purchasePriceCents', '€12.5', 1250],
  ['purchasePriceCents', '12€50', 1250],
  ['purchasePriceCents', '19.99', 1999],
  ['purchasePriceCents', ',5', 50],
  ['purchasePriceCents', '0', 0],
  ['purchasePriceCents', '9\u202f999,99', 999_999],
  ['purchasePriceCents', ' ', null],
  ['quantity', '99', 99],
  ['barcode', '018111-275491', '0018111275491'],
  ['barcode', ' ', null],
  ['year', '1984', 1984],
  ['title', '  Dune ', 'Dune'],
])('%s "%s" is read as %s', (field, text, expected) => {
  expect(manualEntrySchema.parse({ ...VALID_INPUT, [field]: text })[field]).toBe(expected);
});

test.each([
  ['purchasePriceCents', '10000'],
  ['purchasePriceCents', '-1'],
  ['purchasePriceCents', '12,505'],
  ['purchasePriceCents', '12 50'],
  ['purchasePriceCents', '1e3'],
  ['purchasePriceCents', '€'],
  ['quantity', '0'],
  ['quantity', '100'],
  ['quantity', '1.5'],
  ['quantity', ''],
  ['format', null],
  ['title', '   '],
  ['barcode', '780273072192'],
  ['year', '84'],
  ['year', '1500'],
])('%s "%s" is refused', (field, text) => {
  const { error } = manualEntrySchema.safeParse({ ...VALID_INPUT, [field]: text });
  expect(error?.issues.map((issue) => issue.path)).toEqual([[field]]);
});

test.each([
  ['notes', 1000],
  ['title', 300],
])('%s holds at most %i characters', (field, maxLength) => {
  const isValid = (length: number) =>
    manualEntrySchema.safeParse({ ...VALID_INPUT, [field]: 'a'.repeat(length) }).success;
  expect([isValid(maxLength), isValid(maxLength + 1)]).toEqual([true, false]);
});
