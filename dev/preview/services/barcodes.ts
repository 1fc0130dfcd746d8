import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type { BarcodeDecoder } from '../../../src/services/camera';
import { readBlob } from './files';
import { drawScaledImage } from './images';

const MAX_EDGE_PIXELS = 4096;

// Without `locateFile`, zxing-wasm loads its binary from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

export async function decodeBarcodes(source: ImageBitmapSource): Promise<string[]> {
  const context = drawScaledImage(await createImageBitmap(source), MAX_EDGE_PIXELS);
  const pixels = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  const results = await readBarcodes(pixels, { formats: ['EAN13', 'UPCA', 'EAN8'] });
  return [...new Set(results.map(({ text }) => text))];
}

export const barcodeDecoder: BarcodeDecoder = {
  decodeImage: async (uri) => decodeBarcodes(await readBlob(uri)),
};
