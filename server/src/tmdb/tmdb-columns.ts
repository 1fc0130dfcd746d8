/** The columns of `titles` that TMDB can fill. The title itself always comes from an import. */
export const TMDB_COLUMNS = [
  'original_title',
  'overview',
  'year',
  'runtime',
  'seasons',
  'poster_url',
  'genres',
  'cast_members',
] as const;
export type TmdbColumn = (typeof TMDB_COLUMNS)[number];
