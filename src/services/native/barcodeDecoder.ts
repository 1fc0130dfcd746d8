import { Images } from 'react-native-nitro-image';
import { createBarcodeScanner } from 'react-native-vision-camera-barcode-scanner';

import type { BarcodeDecoder } from '../camera';
import { BARCODE_FORMATS, getRawValues } from './barcodes';
import { convertUriToPath, deleteIfPresent } from './fileSystem';
import { imageResizer } from './imageResizer';

// Under about 2000 pixels, the bars on a photo of a whole case start to merge.
const DECODING_SIZE = { maxEdgePixels: 2400, qualityPercent: 95 };

async function scanFile(filePath: string): Promise<string[]> {
  const image = await Images.loadFromFileAsync(filePath);
  const scanner = createBarcodeScanner({ barcodeFormats: BARCODE_FORMATS });
  try {
    return getRawValues(await scanner.scanCodesInImageAsync(image));
  } finally {
    scanner.dispose();
    image.dispose();
  }
}

export const barcodeDecoder: BarcodeDecoder = {
  async decodeImage(uri: string): Promise<string[]> {
    // The image loader decodes every pixel, which takes 200 MB for a 50-megapixel photo, and
    // ignores the EXIF orientation on Android. The resizer subsamples and rotates.
    const resizedImage = await imageResizer.resizeToJpeg(uri, DECODING_SIZE);
    const filePath = convertUriToPath(resizedImage.uri);
    try {
      return await scanFile(filePath);
    } finally {
      await deleteIfPresent(filePath);
    }
  },
};
