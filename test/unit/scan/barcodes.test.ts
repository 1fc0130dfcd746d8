import * as fc from 'fast-check';
import { getFrameCodes, getValidBarcodes } from '../../../src/features/scan/scannedCodes';
import { computeCheckDigit, normalizeBarcode } from '../../../src/lib/domain';

const OPTIONS = { seed: 20270110 };

const digits = (length: number) => fc.stringMatching(new RegExp(`^[0-9]{${length}}$`));
const barcodeOfLength = (length: number) =>
  digits(length - 1).map((payload) => payload + computeCheckDigit(payload));
const barcode = fc.oneof(barcodeOfLength(8), barcodeOfLength(12), barcodeOfLength(13));

test.each([
  ['3 459379 419178', '3459379419178'],
  ['018111-275491', '0018111275491'],
  ['48512343', '48512343'],
  ['780273072192', null],
  ['345937941917', null],
  ['3459379419178x', null],
  ['', null],
])('typed "%s" normalizes to %s', (input, expected) => {
  expect(normalizeBarcode(input)).toBe(expected);
});

test('normalizing twice changes nothing', () => {
  fc.assert(
    fc.property(barcode, (code) => {
      expect(normalizeBarcode(normalizeBarcode(code)!)).toBe(
        code.length === 12 ? `0${code}` : code,
      );
    }),
    OPTIONS,
  );
});

test('a UPC-A and its 13-digit form are one barcode', () => {
  fc.assert(
    fc.property(barcodeOfLength(12), (code) => {
      expect(getValidBarcodes([code, `0${code}`])).toEqual([`0${code}`]);
    }),
    OPTIONS,
  );
});

test('spaces and hyphens are ignored anywhere', () => {
  const separators = fc.array(fc.constantFrom('', ' ', '-', '\u00a0'), {
    minLength: 13,
    maxLength: 13,
  });
  fc.assert(
    fc.property(barcode, separators, (code, gaps) => {
      const typed = [...code].map((digit, index) => digit + gaps[index]).join('');
      expect(normalizeBarcode(typed)).toBe(normalizeBarcode(code));
    }),
    OPTIONS,
  );
});

test('any one wrong digit is refused', () => {
  fc.assert(
    fc.property(barcode, fc.nat(), fc.integer({ min: 1, max: 9 }), (code, position, offset) => {
      const index = position % code.length;
      const wrongDigit = (Number(code[index]) + offset) % 10;
      expect(
        normalizeBarcode(code.slice(0, index) + wrongDigit + code.slice(index + 1)),
      ).toBeNull();
    }),
    OPTIONS,
  );
});

test('a scanned code with a 2- or 5-digit add-on gives the main code', () => {
  const mainCode = fc.oneof(barcodeOfLength(12), barcodeOfLength(13));
  const addOn = fc.oneof(digits(2), digits(5));
  fc.assert(
    fc.property(mainCode, fc.constantFrom('', ' ', '+'), addOn, (code, separator, suffix) => {
      expect(getValidBarcodes([code + separator + suffix])).toEqual([normalizeBarcode(code)]);
    }),
    OPTIONS,
  );
});

test('an add-on symbol read on its own is not an unreadable barcode', () => {
  expect(getFrameCodes(['51299'])).toEqual([]);
});

test('a misread beside a valid code is dropped', () => {
  expect(getFrameCodes(['780273072192', '3459379419178'])).toEqual(['3459379419178']);
});
