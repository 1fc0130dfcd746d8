import { useEffect } from 'react';
import { v4 as createUuid } from 'uuid';

import type { ItemFields } from '../../database/collectionItem';
import type { Database } from '../../database/database';
import { findReferencedCoverPaths } from '../../database/personalCovers';
import { MAX_COVER_BYTES, MAX_COVER_EDGE_PIXELS } from '../../lib/domain';
import type { FileStorage, ImageResizer } from '../../services/files';
import { useRuntime } from '../../state/RuntimeProvider';
import { PERSONAL_COVER_DIRECTORY } from '../covers/coverPaths';

const QUALITY_PERCENTS = [85, 70, 50];

export type CoverFields = Pick<ItemFields, 'personalCoverPath' | 'personalCoverKey'>;

/** Returns the URI of a temporary JPEG within the limits of a personal cover. */
export async function convertToCover(imageResizer: ImageResizer, uri: string): Promise<string> {
  for (const qualityPercent of QUALITY_PERCENTS) {
    const image = await imageResizer.resizeToJpeg(uri, {
      maxEdgePixels: MAX_COVER_EDGE_PIXELS,
      qualityPercent,
    });
    if (image.byteCount <= MAX_COVER_BYTES) return image.uri;
  }
  throw new Error(`a cover must be at most ${MAX_COVER_BYTES} bytes at the lowest quality`);
}

/** Copies the photo into permanent storage. The null key tells sync that it is not uploaded. */
export async function storeCover(
  fileStorage: FileStorage,
  photoUri: string | null,
): Promise<CoverFields> {
  if (photoUri === null) return { personalCoverPath: null, personalCoverKey: null };
  const path = `${PERSONAL_COVER_DIRECTORY}/${createUuid()}.jpg`;
  await fileStorage.copyFile(photoUri, path);
  return { personalCoverPath: path, personalCoverKey: null };
}

/** A photo is written before its row, so the files are listed before the rows are read. */
export async function deleteUnreferencedCovers(
  database: Database,
  fileStorage: FileStorage,
): Promise<void> {
  const paths = await fileStorage.listFiles(PERSONAL_COVER_DIRECTORY);
  if (paths.length === 0) return;
  const referencedPaths = new Set(await findReferencedCoverPaths(database));
  for (const path of paths) {
    if (!referencedPaths.has(path)) await fileStorage.deleteFile(path);
  }
}

/** Runs at launch, when no form is saving a photo and no deletion can still be undone. */
export function useCoverCleanup(): void {
  const { database, services } = useRuntime();
  useEffect(() => {
    deleteUnreferencedCovers(database, services.fileStorage).catch((error: unknown) =>
      services.crashReporter.reportError(error, 'deleteUnreferencedCovers'),
    );
  }, [database, services]);
}
