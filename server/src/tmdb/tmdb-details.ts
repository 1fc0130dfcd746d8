import { z } from 'zod';
import { MAX_YEAR, MIN_YEAR } from '../domain/limits.js';
import type { Genre } from '../domain/vocabulary.js';

/** The values of `TMDB_COLUMNS`. Null means that TMDB has none. */
export interface TmdbValues {
  original_title: string | null;
  overview: string | null;
  year: number | null;
  runtime: number | null;
  seasons: number | null;
  poster_url: string | null;
  genres: Genre[] | null;
  cast_members: string[] | null;
}

export const EMPTY_TMDB_VALUES: TmdbValues = {
  original_title: null,
  overview: null,
  year: null,
  runtime: null,
  seasons: null,
  poster_url: null,
  genres: null,
  cast_members: null,
};

const MAX_CAST_COUNT = 10;

const GENRES_BY_TMDB_ID: Record<number, Genre[]> = {
  12: ['adventure'],
  14: ['fantasy'],
  16: ['animation'],
  18: ['drama'],
  27: ['horror'],
  28: ['action'],
  35: ['comedy'],
  36: ['history'],
  37: ['western'],
  53: ['thriller'],
  80: ['crime'],
  99: ['documentary'],
  878: ['science_fiction'],
  9648: ['mystery'],
  10402: ['music'],
  10749: ['romance'],
  10751: ['family'],
  10752: ['war'],
  // Series have their own, merged genres.
  10759: ['action', 'adventure'],
  10762: ['family'],
  10765: ['science_fiction', 'fantasy'],
  10768: ['war'],
};

const textSchema = z.string().overwrite((text) => text.replaceAll('\0', '').trim());

/** The reply of `/movie/{id}` or `/tv/{id}`, which name the same things differently. */
const detailsSchema = z.object({
  id: z.int(),
  original_title: textSchema.nullish(),
  original_name: textSchema.nullish(),
  overview: textSchema.nullish(),
  release_date: z.string().nullish(),
  first_air_date: z.string().nullish(),
  runtime: z.int32().nullish(),
  episode_run_time: z.array(z.int32()).nullish(),
  number_of_seasons: z.int32().nullish(),
  poster_path: z.string().startsWith('/').or(z.literal('')).nullish(),
  genres: z.array(z.object({ id: z.int() })).default([]),
  credits: z.object({ cast: z.array(z.object({ name: textSchema })) }).nullish(),
});

/** TMDB writes an unknown value as null, `""`, 0 or `[]`, depending on the field. */
export function parseTmdbDetails(reply: unknown, imageBaseUrl: string): TmdbValues {
  const details = detailsSchema.parse(reply);
  const year = Number((details.release_date ?? details.first_air_date)?.slice(0, 4));
  const genres = new Set(details.genres.flatMap(({ id }) => GENRES_BY_TMDB_ID[id] ?? []));
  const cast = details.credits?.cast.slice(0, MAX_CAST_COUNT).map(({ name }) => name) ?? [];
  return {
    original_title: details.original_title || details.original_name || null,
    overview: details.overview || null,
    year: year >= MIN_YEAR && year <= MAX_YEAR ? year : null,
    runtime: details.runtime || details.episode_run_time?.[0] || null,
    seasons: details.number_of_seasons || null,
    poster_url: details.poster_path ? `${imageBaseUrl}${details.poster_path}` : null,
    genres: genres.size > 0 ? [...genres] : null,
    cast_members: cast.length > 0 ? cast : null,
  };
}
