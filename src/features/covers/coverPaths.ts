export const PERSONAL_COVER_DIRECTORY = 'covers';
export const OFFLINE_COVER_DIRECTORY = 'offline-covers';

/** `imageUrl` holds the image's version, so a replaced image gets another file. */
export function getOfflineCoverPath(imageUrl: string): string {
  return `${OFFLINE_COVER_DIRECTORY}/${imageUrl.slice(1).replace(/[^\w-]/g, '_')}.webp`;
}
