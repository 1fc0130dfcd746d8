import { HttpStatus } from '@nestjs/common';
import sharp from 'sharp';
import { MAX_COVER_EDGE_PIXELS } from '../domain/limits.js';
import { ApiError } from '../http/api-error.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
// A small file can declare dimensions that take gigabytes to decode.
const MAX_PIXEL_COUNT = 25_000_000;

function createInvalidCoverError(): ApiError {
  const message = `The body must be a complete JPEG image of at most ${MAX_PIXEL_COUNT} pixels`;
  return new ApiError(HttpStatus.BAD_REQUEST, 'invalid_cover', message);
}

/** Returns an upright JPEG with no metadata, whose long edge is at most `edgePixels`. */
export function resizeCover(bytes: Buffer, edgePixels: number): Promise<Buffer> {
  return sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXEL_COUNT })
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 85 })
    .toBuffer();
}

/**
 * Decodes the whole upload to prove that it is a JPEG. The bytes are kept, unless the image is
 * too large or has metadata, which can hold the location of the photo.
 */
export async function normalizeCover(bytes: Buffer): Promise<Buffer> {
  // Checked first, so that no other decoder of sharp receives an upload.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw createInvalidCoverError();
  }
  try {
    const resized = await resizeCover(bytes, MAX_COVER_EDGE_PIXELS);
    const { width, height, exif, xmp, iptc } = await sharp(bytes).metadata();
    const isTooLarge = Math.max(width, height) > MAX_COVER_EDGE_PIXELS;
    return isTooLarge || exif || xmp || iptc ? resized : bytes;
  } catch {
    throw createInvalidCoverError();
  }
}
