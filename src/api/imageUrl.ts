/** The pixel widths that the API serves. */
export const IMAGE_WIDTHS = { thumbnail: 160, grid: 360, detail: 720 } as const;

export type ImageSize = keyof typeof IMAGE_WIDTHS;

/** `path` is a `coverUrl` or `posterUrl` from the API, which always has a query string. */
export function getImageUrl(apiUrl: string, path: string, size: ImageSize): string {
  return `${apiUrl}${path}&width=${IMAGE_WIDTHS[size]}`;
}
