import { normalizeText } from '../domain/text.js';
import type { Condition, Format, Genre, MediaType } from '../domain/vocabulary.js';
import { createInvalidValueError } from './csv-errors.js';
import { splitList } from './parse-values.js';

function indexLabels<Key extends string>(labels: Record<Key, readonly string[]>): Map<string, Key> {
  const keys = Object.keys(labels) as Key[];
  return new Map(
    keys.flatMap((key) => [key, ...labels[key]].map((label) => [normalizeText(label), key])),
  );
}

/** Returns a parser that accepts each key of `labels` and the labels listed under it. */
export function createLabelParser<Key extends string>(
  labels: Record<Key, readonly string[]>,
): (text: string) => Key {
  const keysByLabel = indexLabels(labels);
  return (text) => {
    const key = keysByLabel.get(text) ?? keysByLabel.get(normalizeText(text));
    if (key) return key;
    throw createInvalidValueError(`one of ${Object.keys(labels).join(', ')}`, text);
  };
}

const MEDIA_TYPE_LABELS: Record<MediaType, readonly string[]> = {
  movie: ['movies', 'film', 'films', 'long métrage'],
  tv: ['série', 'series', 'série TV', 'série télévisée', 'TV series', 'TV show'],
};
const MEDIA_TYPES_BY_LABEL = indexLabels(MEDIA_TYPE_LABELS);

export const parseMediaType = createLabelParser(MEDIA_TYPE_LABELS);

/** Returns null for a label that names no media type. */
export function findMediaType(text: string): MediaType | null {
  return MEDIA_TYPES_BY_LABEL.get(normalizeText(text)) ?? null;
}

export const parseCondition = createLabelParser<Condition>({
  new: ['neuf', 'neuve', 'comme neuf', 'sous blister', 'scellé', 'like new', 'mint', 'sealed'],
  good: ['bon', 'bon état', 'très bon', 'très bon état', 'TBE', 'BE', 'very good', 'excellent'],
  worn: ['usé', 'usagé', 'moyen', 'état moyen', 'correct', 'état correct', 'fair', 'acceptable'],
  damaged: ['abîmé', 'endommagé', 'mauvais', 'mauvais état', 'rayé', 'cassé', 'poor'],
});

const parseGenre = createLabelParser<Genre>({
  action: [],
  adventure: ['aventure', 'aventures'],
  animation: ['dessin animé'],
  comedy: ['comédie'],
  crime: ['policier', 'polar'],
  documentary: ['documentaire'],
  drama: ['drame'],
  family: ['famille', 'familial', 'jeunesse'],
  fantasy: ['fantastique'],
  history: ['histoire', 'historique'],
  horror: ['horreur', 'épouvante', 'épouvante-horreur'],
  music: ['musique', 'musical', 'concert'],
  mystery: ['mystère'],
  romance: ['romantique'],
  science_fiction: ['SF', 'sci-fi'],
  thriller: ['suspense'],
  war: ['guerre'],
  western: [],
});

export function parseGenres(text: string): Genre[] {
  return [...new Set(splitList(text, /[|,;/]/).map(parseGenre))];
}

const parseBooleanLabel = createLabelParser({
  true: ['yes', 'y', 'oui', 'o', 'vrai', '1', 'x', 'vu', 'watched', 'seen'],
  false: ['no', 'n', 'non', 'faux', '0', 'pas vu', 'à voir', 'unwatched', 'not watched'],
});

export function parseBoolean(text: string): boolean {
  return parseBooleanLabel(text) === 'true';
}

/** Best format first: a pack takes the first one that it includes as its own. */
const FORMAT_PATTERNS: [Format, RegExp][] = [
  ['uhd4k', /\b(uhd4k|4k|uhd|ultra hd)\b/],
  ['bluray', /\b(blue? ?rays?|brd?|bd)\b/],
  ['dvd', /(?<!\bhd )\bdvds?\b/],
];

/** Returns the formats that `text` names, best first. "Blu-ray 4K" is one disc, not a pack. */
export function findFormats(text: string): Format[] {
  const formats = splitList(text, /[|+,;/&]|\bet\b|\band\b/i).flatMap((part) => {
    const words = normalizeText(part);
    const matches = FORMAT_PATTERNS.filter(([, pattern]) => pattern.test(words));
    const partFormats = matches.map(([format]) => format);
    return partFormats.filter((format) => format !== 'bluray' || !partFormats.includes('uhd4k'));
  });
  return sortFormats(formats);
}

/** Returns the distinct `formats`, best first. */
export function sortFormats(formats: readonly Format[]): Format[] {
  return FORMAT_PATTERNS.map(([format]) => format).filter((format) => formats.includes(format));
}

export function parseFormats(text: string): [Format, ...Format[]] {
  const [format, ...otherFormats] = findFormats(text);
  if (!format) throw createInvalidValueError('dvd, bluray, uhd4k or a list of them', text);
  return [format, ...otherFormats];
}
