import type { Edition } from '../../api/types';
import type { OwnedItem } from '../../database/collectionItem';
import { parseCaseName } from '../../lib/caseName';
import { getContentParts, getPartPresence } from './contentParts';
import type { Ownership } from './getOwnershipStatus';

function hasSeveralParts(edition: Edition): boolean {
  if (edition.includedTitles.length > 0) return getContentParts(edition).length > 1;
  const { isBoxSet, seasonNumbers } = parseCaseName(edition.title);
  return isBoxSet || seasonNumbers.length > 1;
}

/** Moving a box set to one of its films would drop the other films from the collection. */
function keepsContent(source: Edition, target: Edition): boolean {
  if (!hasSeveralParts(source)) return true;
  const parts = getContentParts(source);
  return (
    hasSeveralParts(target) && parts.every((part) => getPartPresence(target, part) !== 'absent')
  );
}

/** Returns the item for "This is my copy": a match that was entered with no barcode. */
export function findClaimableItem(edition: Edition, ownership: Ownership): OwnedItem | undefined {
  if (edition.source === 'manual' || ownership.status === 'same_edition') return undefined;
  const items = [...ownership.items, ...ownership.possibleItems].filter(
    (item) =>
      item.edition.source === 'manual' &&
      item.edition.ean === null &&
      keepsContent(item.edition, edition),
  );
  return items.find((item) => item.edition.format === edition.format) ?? items[0];
}
