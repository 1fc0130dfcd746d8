import type { Schemas } from '../../api/types';
import type { OwnedItem } from '../../database/collectionItem';
import type { ServerItem } from '../../database/syncItems';

export function toItemChange(item: OwnedItem): Schemas['ItemChange'] {
  return {
    id: item.id,
    mutationId: item.mutationId,
    editionId: item.editionId,
    manualEdition: item.edition.source === 'manual' ? item.edition : null,
    quantity: item.quantity,
    condition: item.condition,
    purchasePrice: item.purchasePriceCents === null ? null : item.purchasePriceCents / 100,
    purchaseDate: item.purchaseDate,
    notes: item.notes,
    personalCoverKey: item.personalCoverKey,
    favorite: item.favorite,
    watched: item.watched,
    addedAt: item.addedAt,
    updatedAt: item.updatedAt,
    deletedAt: item.deletedAt,
  };
}

export function toServerItems({
  items,
  editions,
}: Pick<Schemas['PullResponse'], 'items' | 'editions'>): ServerItem[] {
  const editionsById = new Map(editions.map((edition) => [edition.id, edition]));
  return items.map((item) => ({ ...item, edition: editionsById.get(item.editionId) ?? null }));
}

/** The server leaves out the edition of a tombstone and of an echoed change. `localItem` has it. */
export function toLocalItem(
  serverItem: ServerItem,
  localItem: OwnedItem | undefined,
  userId: string,
): OwnedItem {
  const { id, purchasePrice, personalCoverKey, deletedAt } = serverItem;
  const edition = serverItem.edition ?? localItem?.edition;
  if (edition === undefined || (deletedAt === null && edition.id !== serverItem.editionId)) {
    throw new Error(`editions must include the edition of item ${id}`);
  }
  const hasSameCover =
    personalCoverKey !== null && personalCoverKey === localItem?.personalCoverKey;
  return {
    id,
    userId,
    editionId: edition.id,
    edition,
    quantity: serverItem.quantity,
    condition: serverItem.condition,
    purchasePriceCents: purchasePrice === null ? null : Math.round(purchasePrice * 100),
    purchaseDate: serverItem.purchaseDate,
    notes: serverItem.notes,
    personalCoverKey,
    personalCoverPath: hasSameCover && deletedAt === null ? localItem.personalCoverPath : null,
    favorite: serverItem.favorite,
    watched: serverItem.watched,
    addedAt: serverItem.addedAt,
    updatedAt: serverItem.updatedAt,
    deletedAt,
    syncState: 'synced',
    mutationId: serverItem.mutationId,
    isHidden: false,
  };
}
