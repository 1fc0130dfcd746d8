import type { ImageResizer } from '../../../src/services/files';
import { readBlob } from './files';

/** Draws `source` on white, at most `maxEdgePixels` on its long edge. */
export function drawScaledImage(
  source: ImageBitmap,
  maxEdgePixels: number,
): OffscreenCanvasRenderingContext2D {
  const scale = Math.min(1, maxEdgePixels / Math.max(source.width, source.height));
  const width = Math.max(1, Math.round(source.width * scale));
  const height = Math.max(1, Math.round(source.height * scale));
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  })!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  source.close();
  return context;
}

export const imageResizer: ImageResizer = {
  async resizeToJpeg(uri, { maxEdgePixels, qualityPercent }) {
    const { canvas } = drawScaledImage(await createImageBitmap(await readBlob(uri)), maxEdgePixels);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: qualityPercent / 100 });
    return { uri: URL.createObjectURL(blob), byteCount: blob.size };
  },
};
