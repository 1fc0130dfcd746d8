import { getImageUrl, type ImageSize } from '../../api/imageUrl';
import { useServices } from '../../state/hooks';

export interface CoverSource {
  /** An edition's `coverUrl` or a title's `posterUrl`. */
  imageUrl: string | null;
  personalCoverPath?: string | null;
}

/** The user's own photo comes before the catalog's image. */
export function useCoverUri(
  { imageUrl, personalCoverPath }: CoverSource,
  size: ImageSize,
): string | null {
  const { apiUrl, fileStorage } = useServices();
  if (personalCoverPath) return fileStorage.getUri(personalCoverPath);
  return imageUrl === null ? null : getImageUrl(apiUrl, imageUrl, size);
}
