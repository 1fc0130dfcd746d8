import { useStore } from 'zustand';

import { getImageUrl, type ImageSize } from '../../api/imageUrl';
import { useIsOnline } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { getOfflineCoverPath } from './coverPaths';

export interface CoverSource {
  /** An edition's `coverUrl` or a title's `posterUrl`. */
  imageUrl: string | null;
  personalCoverPath?: string | null;
}

/** The user's own photo comes first, then the copy that offline mode stored, then the API's. */
export function useCoverUri(
  { imageUrl, personalCoverPath }: CoverSource,
  size: ImageSize,
): string | null {
  const { services, offlineCoverStore } = useRuntime();
  const isOnline = useIsOnline();
  const offlinePath = imageUrl === null ? '' : getOfflineCoverPath(imageUrl);
  const isStored = useStore(offlineCoverStore, (state) => state.storedPaths.has(offlinePath));

  if (personalCoverPath) return services.fileStorage.getUri(personalCoverPath);
  if (imageUrl === null) return null;
  // The stored copy has the grid's size.
  if (isStored && (size !== 'detail' || !isOnline)) return services.fileStorage.getUri(offlinePath);
  return getImageUrl(services.apiUrl, imageUrl, size);
}
