import type { Edition } from '../../api/types';
import type { OwnedItem } from '../../database/collectionItem';
import { getContentParts, getPartPresence } from './contentParts';
import type { Ownership } from './getOwnershipStatus';

/**
 * Returns the item for "This is my copy": a match that was entered with no barcode. A box set is
 * not offered for one of its films, because moving it would drop the other films.
 */
export function findClaimableItem(edition: Edition, ownership: Ownership): OwnedItem | undefined {
  if (edition.source === 'manual' || ownership.status === 'same_edition') return undefined;
  const items = [...ownership.items, ...ownership.possibleItems].filter((item) => {
    const parts = getContentParts(item.edition);
    return (
      item.edition.source === 'manual' &&
      item.edition.ean === null &&
      (parts.length <= 1 || parts.every((part) => getPartPresence(edition, part) !== 'absent'))
    );
  });
  return items.find((item) => item.edition.format === edition.format) ?? items[0];
}
