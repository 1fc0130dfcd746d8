import type { Edition, IncludedTitle, TitleSummary } from '../api/types';
import { removeDuplicates } from '../lib/arrays';
import { getNameKey, getPrefixKeys, getSuffixKeys, parseCaseName } from '../lib/caseName';
import { type MediaType, normalizeText } from '../lib/domain';

/** Marks the key of a box set with unknown films: "harrypotter*" stands for every Harry Potter. */
const PREFIX_MARK = '*';

/** People often type only this: "Les Deux Tours" for "Le Seigneur des anneaux : Les Deux Tours". */
const SUBTITLE = /^.+(?::|\s[-–])\s(\S+\s.+)$/;

/** One name of an edition's content, with what is known about the film or series behind it. */
export interface ContentName {
  /** The keys under which an owned edition with this name is found. */
  storedKeys: string[];
  /** The keys to look for when checking an edition with this name. */
  lookupKeys: string[];
  year: number | null;
  mediaType: MediaType | null;
  seasonNumbers: number[];
  /** False when the content is unlinked, or linked to a title that the catalog may hold twice. */
  isIdentified: boolean;
}

type ContentFacts = Omit<ContentName, 'storedKeys' | 'lookupKeys'>;

function buildName(text: string, facts: ContentFacts, isBoxSet = false): ContentName {
  // A name with no letter or digit, such as "$", has an empty key and is compared as written.
  const key = getNameKey(text) || text.trim();
  // People shorten a long title to its end: "Amélie Poulain".
  const suffixKeys = facts.isIdentified ? getSuffixKeys(text) : [];
  return {
    ...facts,
    storedKeys: isBoxSet ? [key, key + PREFIX_MARK] : [key],
    lookupKeys: [key, ...suffixKeys, ...getPrefixKeys(text).map((prefix) => prefix + PREFIX_MARK)],
  };
}

/** A name from outside the catalog's identified titles can carry a year, seasons or packaging. */
function parseNames(name: string, facts: ContentFacts): ContentName[] {
  if (normalizeText(name) === '') return [buildName(name, facts)];
  const { readings, seasonNumbers, isBoxSet } = parseCaseName(name);
  return readings.map(({ text, year }) =>
    buildName(
      text,
      {
        year: isBoxSet ? null : (year ?? facts.year),
        mediaType: seasonNumbers.length > 0 ? 'tv' : facts.mediaType,
        seasonNumbers: facts.seasonNumbers.length > 0 ? facts.seasonNumbers : seasonNumbers,
        isIdentified: facts.isIdentified,
      },
      isBoxSet && !facts.isIdentified,
    ),
  );
}

function getIncludedTitleNames(
  { title, originalTitle, year, mediaType, seasonNumbers }: Omit<IncludedTitle, 'titleId'>,
  isIdentified: boolean,
): ContentName[] {
  const facts = { year, mediaType, seasonNumbers, isIdentified };
  return [title, originalTitle].flatMap((name) => {
    if (!name) return [];
    if (!isIdentified) return parseNames(name, facts);
    const subtitle = SUBTITLE.exec(name)?.[1];
    return [name, ...(subtitle ? [subtitle] : [])].map((text) => buildName(text, facts));
  });
}

export function getTitleNames(title: TitleSummary): ContentName[] {
  return getIncludedTitleNames({ ...title, seasonNumbers: [] }, true);
}

export function getEditionNames(edition: Edition): ContentName[] {
  const { includedTitles } = edition;
  const isIdentified = includedTitles.length > 0 && edition.tmdbId !== null;
  const onlyTitle = includedTitles.length === 1 ? includedTitles[0] : undefined;
  const facts: ContentFacts = {
    year: includedTitles.length > 1 ? null : (onlyTitle?.year ?? edition.year),
    // `movie` is only the default of an unlinked edition, so it rules nothing out.
    mediaType: onlyTitle?.mediaType ?? (edition.mediaType === 'tv' ? 'tv' : null),
    seasonNumbers: onlyTitle?.seasonNumbers ?? [],
    isIdentified,
  };
  return [
    ...(isIdentified && onlyTitle
      ? [buildName(edition.title, facts)]
      : parseNames(edition.title, facts)),
    ...includedTitles.flatMap((title) => getIncludedTitleNames(title, isIdentified)),
  ];
}

/** Returns the values of `edition_names.name`. Changing them after a release needs a migration. */
export function getStoredNameKeys(edition: Edition): string[] {
  return removeDuplicates(getEditionNames(edition).flatMap((name) => name.storedKeys));
}
