import { removeDuplicates } from '../../lib/arrays';
import { normalizeBarcode } from '../../lib/domain';

const ADD_ON_ALONE = /^(?:\d{2}|\d{5})$/;
const CODE_WITH_ADD_ON = /^(\d{12,13}?)[\s+-]?(?:\d{2}|\d{5})$/;

/** Some decoders append a 2- or 5-digit add-on symbol to the main code. */
function normalizeScannedCode(value: string): string | null {
  return normalizeBarcode(CODE_WITH_ADD_ON.exec(value)?.[1] ?? value);
}

/** Returns the distinct valid barcodes among a decoder's raw values, in their stored form. */
export function getValidBarcodes(rawValues: string[]): string[] {
  return removeDuplicates(rawValues.flatMap((value) => normalizeScannedCode(value) ?? []));
}

/** Returns a frame's valid barcodes, or its invalid values when it has nothing better. */
export function getFrameCodes(rawValues: string[]): string[] {
  const barcodes = getValidBarcodes(rawValues);
  return barcodes.length > 0 ? barcodes : rawValues.filter((value) => !ADD_ON_ALONE.test(value));
}
