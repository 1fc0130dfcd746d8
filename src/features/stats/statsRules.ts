import { type Genre, GENRES } from '../../lib/domain';

const NAMED_GENRE_COUNT = 5;
const MONTH_COUNT = 12;

export interface GenreShare {
  genre: Genre | 'other';
  /** From 0 to 1. */
  share: number;
}

/** Returns the largest genres, then the rest as one. An item counts once in each of its genres. */
export function getGenreShares(counts: Record<Genre, number>): GenreShare[] {
  const total = GENRES.reduce((sum, genre) => sum + counts[genre], 0);
  const genres = GENRES.filter((genre) => counts[genre] > 0).sort(
    (first, second) => counts[second] - counts[first],
  );
  const shares: GenreShare[] = genres
    .slice(0, NAMED_GENRE_COUNT)
    .map((genre) => ({ genre, share: counts[genre] / total }));
  const otherCount = genres.slice(NAMED_GENRE_COUNT).reduce((sum, genre) => sum + counts[genre], 0);
  return otherCount > 0 ? [...shares, { genre: 'other', share: otherCount / total }] : shares;
}

/** Returns the last twelve calendar months in the device's time zone, ending with that of `now`. */
export function getRecentMonths(now: Date): { start: Date; end: Date }[] {
  return Array.from({ length: MONTH_COUNT }, (_, index) => {
    const month = now.getMonth() - MONTH_COUNT + 1 + index;
    return {
      start: new Date(now.getFullYear(), month, 1),
      end: new Date(now.getFullYear(), month + 1, 1),
    };
  });
}
