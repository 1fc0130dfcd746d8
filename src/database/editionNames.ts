import type { Edition } from '../api/types';
import { removeDuplicates } from '../lib/arrays';
import { normalizeText } from '../lib/domain';

/** Returns the normalized names under which an edition can match one that is not linked to a title. */
export function getEditionNames(edition: Edition): string[] {
  const names = [
    edition.title,
    ...edition.includedTitles.flatMap((title) => [title.title, title.originalTitle ?? '']),
  ];
  return removeDuplicates(names.map(normalizeText)).filter((name) => name !== '');
}
