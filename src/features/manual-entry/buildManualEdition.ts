import { v4 as createUuid } from 'uuid';

import type { Edition } from '../../api/types';
import type { Database } from '../../database/database';
import { getSignedInUserId } from '../../database/signedInAccount';
import { findTitle } from '../../database/titles';
import { removeDuplicates } from '../../lib/arrays';
import type { ManualEntryValues } from './manualEntrySchema';

export type ManualEditionValues = Pick<
  ManualEntryValues,
  'title' | 'format' | 'barcode' | 'year' | 'linkedTitles'
>;

function joinTitleIds(titles: { titleId: string }[]): string {
  return titles.map((title) => title.titleId).join();
}

/**
 * Returns a new manual edition, or `previous` with the form's values. Its genres and TMDB id come
 * from the stored titles, and fall back on those of `previous` while its links are unchanged.
 */
export async function buildManualEdition(
  database: Database,
  { title, format, barcode, year, linkedTitles }: ManualEditionValues,
  previous?: Edition,
): Promise<Edition> {
  const storedTitles = await Promise.all(
    linkedTitles.map(({ titleId }) => findTitle(database, titleId)),
  );
  const hasSameLinks =
    previous && joinTitleIds(previous.includedTitles) === joinTitleIds(linkedTitles);
  const unchanged = hasSameLinks ? previous : undefined;
  return {
    id: previous?.id ?? createUuid(),
    source: 'manual',
    ownerId: previous?.ownerId ?? (await getSignedInUserId(database)),
    ean: barcode,
    title,
    year,
    format,
    includedFormats: previous?.format === format ? previous.includedFormats : [format],
    editionName: previous?.editionName ?? null,
    publisher: previous?.publisher ?? null,
    region: previous?.region ?? null,
    releaseDate: previous?.releaseDate ?? null,
    coverUrl: linkedTitles[0]?.posterUrl ?? storedTitles[0]?.posterUrl ?? null,
    tmdbId: storedTitles[0]?.tmdbId ?? unchanged?.tmdbId ?? null,
    mediaType: linkedTitles[0]?.mediaType ?? unchanged?.mediaType ?? 'movie',
    genres: removeDuplicates([
      ...(unchanged?.genres ?? []),
      ...storedTitles.flatMap((stored) => stored?.genres ?? []),
    ]),
    includedTitles: linkedTitles.map(({ posterUrl: _posterUrl, ...included }) => included),
  };
}
