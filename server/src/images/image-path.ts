import { hash } from 'node:crypto';

export type ImageOwner = 'titles' | 'editions';

/** Changes with the source URL, so that clients can cache each version for good. */
export function getImageVersion(sourceUrl: string): string {
  return hash('sha256', sourceUrl).slice(0, 12);
}

export function getImagePath(
  owner: ImageOwner,
  id: string,
  sourceUrl: string | null,
): string | null {
  return sourceUrl === null ? null : `/images/${owner}/${id}?v=${getImageVersion(sourceUrl)}`;
}
