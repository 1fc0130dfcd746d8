/** Returns the GS1 check digit of `payload`, which is a barcode without its last digit. */
export function computeCheckDigit(payload: string): number {
  let sum = 0;
  for (let offset = 0; offset < payload.length; offset += 1) {
    const weight = offset % 2 === 0 ? 3 : 1;
    sum += Number(payload[payload.length - 1 - offset]) * weight;
  }
  return (10 - (sum % 10)) % 10;
}

/**
 * Returns the stored form of an EAN-8, UPC-A or EAN-13 code: 8 digits, or 13 with a leading zero
 * added to a UPC-A. Spaces and hyphens are ignored. Returns null for any other length and for a
 * wrong check digit.
 */
export function normalizeBarcode(input: string): string | null {
  const digits = input.replace(/[\s-]/g, '');
  if (!/^(\d{8}|\d{12,13})$/.test(digits)) return null;
  if (computeCheckDigit(digits.slice(0, -1)) !== Number(digits.slice(-1))) return null;
  return digits.length === 12 ? `0${digits}` : digits;
}
