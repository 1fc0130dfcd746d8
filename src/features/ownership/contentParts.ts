import type { Edition, IncludedTitle } from '../../api/types';

/** The unit that is owned or not: one film, or one season. */
export interface ContentPart {
  title: IncludedTitle;
  /** Null for a film, and for a series whose seasons are not recorded. */
  seasonNumber: number | null;
}

export function getContentParts(edition: Edition): ContentPart[] {
  return edition.includedTitles.flatMap((title): ContentPart[] =>
    title.mediaType === 'tv' && title.seasonNumbers.length > 0
      ? title.seasonNumbers.map((seasonNumber) => ({ title, seasonNumber }))
      : [{ title, seasonNumber: null }],
  );
}

/** `unknown` means that the series matches, but one side does not record its seasons. */
export function getPartPresence(
  edition: Edition,
  { title, seasonNumber }: ContentPart,
): 'included' | 'unknown' | 'absent' {
  const includedTitle = edition.includedTitles.find(({ titleId }) => titleId === title.titleId);
  if (includedTitle === undefined) return 'absent';
  if (title.mediaType === 'movie') return 'included';
  if (seasonNumber === null || includedTitle.seasonNumbers.length === 0) return 'unknown';
  return includedTitle.seasonNumbers.includes(seasonNumber) ? 'included' : 'absent';
}

export function describeContent(edition: Edition): string {
  const parts = getContentParts(edition).map(
    (part) => `${part.title.titleId}/${part.seasonNumber}`,
  );
  return parts.sort().join();
}

/** True when both editions are linked, and hold exactly the same films and seasons. */
export function hasSameContent(first: Edition, second: Edition): boolean {
  return first.includedTitles.length > 0 && describeContent(first) === describeContent(second);
}
