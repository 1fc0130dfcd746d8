import type { Barcode, TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';

/** The scanner hook restarts the capture session when this array's identity changes. */
export const BARCODE_FORMATS: TargetBarcodeFormat[] = ['ean-13', 'upc-a', 'ean-8'];

export function getRawValues(barcodes: Barcode[]): string[] {
  return barcodes.flatMap((barcode) => barcode.rawValue ?? []);
}
