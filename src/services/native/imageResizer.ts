import Resizer from '@bam.tech/react-native-image-resizer';

import type { ImageResizer } from '../files';

const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

/** Both platforms apply the EXIF orientation to the pixels before they drop the metadata. */
export const imageResizer: ImageResizer = {
  async resizeToJpeg(
    uri,
    { maxEdgePixels, qualityPercent },
  ): Promise<{ uri: string; byteCount: number }> {
    const image = await Resizer.createResizedImage(
      uri,
      maxEdgePixels,
      maxEdgePixels,
      'JPEG',
      qualityPercent,
      ROTATION_DEGREES,
      DEFAULT_OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri: image.uri, byteCount: image.size };
  },
};
