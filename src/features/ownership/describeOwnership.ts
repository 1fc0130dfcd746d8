import type { TFunction } from 'i18next';

import type { Edition } from '../../api/types';
import type { OwnedItem } from '../../database/collectionItem';
import { groupBy } from '../../lib/arrays';
import { joinDetails } from '../../lib/text';
import { type ContentPart, getContentParts } from './contentParts';
import type { Ownership } from './getOwnershipStatus';

function getPartKind(parts: ContentPart[]): 'movie' | 'tv' | 'mixed' {
  if (parts.every((part) => part.title.mediaType === 'movie')) return 'movie';
  return parts.every((part) => part.seasonNumber !== null) ? 'tv' : 'mixed';
}

export function getOwnershipTitle(t: TFunction, ownership: Ownership, edition?: Edition): string {
  if (ownership.status !== 'partially_owned') return t(`ownership.${ownership.status}`);
  const parts = edition ? getContentParts(edition) : [];
  return t(`ownership.partially_owned.${getPartKind(parts)}`, {
    ownedCount: ownership.ownedParts.length,
    partCount: parts.length,
  });
}

export function describeSeasons(t: TFunction, seasonNumbers: number[]): string {
  return t('common.seasons', { count: seasonNumbers.length, numbers: seasonNumbers.join(', ') });
}

/** Returns "Matrix, Matrix Reloaded" or "Lost (Seasons 1, 2)". */
export function describeParts(t: TFunction, parts: ContentPart[]): string {
  return [...groupBy(parts, (part) => part.title)]
    .map(([{ title }, titleParts]) => {
      const seasonNumbers = titleParts.flatMap((part) => part.seasonNumber ?? []);
      return seasonNumbers.length > 0 ? `${title} (${describeSeasons(t, seasonNumbers)})` : title;
    })
    .join(', ');
}

export function describeFormats(t: TFunction, edition: Edition): string {
  return edition.includedFormats.map((format) => t(`common.formats.${format}`)).join(' + ');
}

/** Returns "Dune · Steelbook · 4K UHD + Blu-ray ×1". */
export function describeItem(t: TFunction, { edition, quantity }: OwnedItem): string {
  return joinDetails([
    edition.title,
    edition.editionName !== edition.title && edition.editionName,
    `${describeFormats(t, edition)} ×${quantity}`,
  ]);
}
