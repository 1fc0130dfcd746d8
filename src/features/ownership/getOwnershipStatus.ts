import type { Edition, TitleSummary } from '../../api/types';
import type { OwnedItem } from '../../database/collectionItem';
import { getEditionNames, getTitleNames } from '../../database/editionNames';
import { isSameEdition } from '../../database/itemQueries';
import type { OwnershipSubject } from '../../database/ownershipCandidates';
import { type ContentPart, getContentParts, getPartPresence } from './contentParts';
import { hasNameMatch } from './nameMatching';

export type OwnershipStatus =
  | 'same_edition'
  | 'same_format'
  | 'other_format'
  | 'partially_owned'
  | 'possible_match'
  | 'not_owned'
  | 'catalog_unreachable';

export interface Ownership {
  status: OwnershipStatus;
  /** The items that establish the status, visible ones first. */
  items: OwnedItem[];
  /** With `other_format` and `partially_owned`, further items that may hold what is missing. */
  possibleItems: OwnedItem[];
  /** The edition's films and seasons that are owned for certain, in any format. */
  ownedParts: ContentPart[];
}

function buildOwnership(status: OwnershipStatus, items: OwnedItem[] = []): Ownership {
  return { status, items, possibleItems: [], ownedParts: [] };
}

function getUncertainOwnership(possibleItems: OwnedItem[]): Ownership {
  return buildOwnership(possibleItems.length > 0 ? 'possible_match' : 'not_owned', possibleItems);
}

function getTitleOwnership(title: TitleSummary, items: OwnedItem[]): Ownership {
  const linkedItems = items.filter((item) =>
    item.edition.includedTitles.some(({ titleId }) => titleId === title.id),
  );
  if (linkedItems.length > 0) return buildOwnership('same_format', linkedItems);

  const names = getTitleNames(title);
  return getUncertainOwnership(
    items.filter((item) => hasNameMatch(names, getEditionNames(item.edition))),
  );
}

function includesPart(item: OwnedItem, part: ContentPart): boolean {
  return getPartPresence(item.edition, part) === 'included';
}

function getEditionOwnership(edition: Edition, items: OwnedItem[]): Ownership {
  const sameEditionItems = items.filter((item) => isSameEdition(item.edition, edition));
  if (sameEditionItems.length > 0) return buildOwnership('same_edition', sameEditionItems);

  const parts = getContentParts(edition);
  const owners = items.filter((item) => parts.some((part) => includesPart(item, part)));
  const ownedParts = parts.filter((part) => owners.some((item) => includesPart(item, part)));
  const names = getEditionNames(edition);
  const possibleItems = items.filter(
    (item) =>
      !owners.includes(item) &&
      (parts.some((part) => getPartPresence(item.edition, part) === 'unknown') ||
        hasNameMatch(names, getEditionNames(item.edition))),
  );
  if (owners.length === 0) return getUncertainOwnership(possibleItems);

  const formatOwners = owners.filter((item) =>
    item.edition.includedFormats.includes(edition.format),
  );
  if (parts.every((part) => formatOwners.some((item) => includesPart(item, part)))) {
    return { ...buildOwnership('same_format', formatOwners), ownedParts };
  }
  const status = ownedParts.length === parts.length ? 'other_format' : 'partially_owned';
  return { status, items: owners, possibleItems, ownedParts };
}

/**
 * The owned check. `candidates` is the whole collection, or any subset that includes the result
 * of findOwnershipCandidates. A title has no format, so owning it in any gives `same_format`.
 */
export function getOwnershipStatus(subject: OwnershipSubject, candidates: OwnedItem[]): Ownership {
  const items = candidates
    .filter((item) => item.deletedAt === null)
    .sort((first, second) => Number(first.isHidden) - Number(second.isHidden));
  if (subject.kind === 'edition') return getEditionOwnership(subject.edition, items);
  if (subject.kind === 'title') return getTitleOwnership(subject.title, items);

  const barcodeItems = items.filter((item) => item.edition.ean === subject.ean);
  return buildOwnership(
    barcodeItems.length > 0 ? 'same_edition' : 'catalog_unreachable',
    barcodeItems,
  );
}

/** True when the whole subject is owned for certain, in any format. */
export function isOwned({ status }: Ownership): boolean {
  return status === 'same_edition' || status === 'same_format' || status === 'other_format';
}

/** True when adding the subject would give the user a second copy in the same format. */
export function isDuplicate({ status }: Ownership): boolean {
  return status === 'same_edition' || status === 'same_format';
}
