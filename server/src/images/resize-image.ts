import sharp from 'sharp';

const MAX_SOURCE_PIXELS = 50_000_000;
const RESIZE_TIMEOUT_SECONDS = 10;

/** Returns `source` as an upright WebP without metadata, at most `width` wide and twice as high. */
export async function resizeImage(source: Buffer, width: number): Promise<Buffer> {
  const image = sharp(source, { limitInputPixels: MAX_SOURCE_PIXELS, autoOrient: true });
  const isVector = (await image.metadata()).format === 'svg';
  return image
    .resize({ width, height: 2 * width, fit: 'inside', withoutEnlargement: !isVector })
    .webp({ quality: 82, effort: 2 })
    .timeout({ seconds: RESIZE_TIMEOUT_SECONDS })
    .toBuffer();
}
