import type { SqlStatement, SqlValue } from '../services/storage';
import type { CollectionItem, OwnedItem } from './collectionItem';
import { parseEditionRow } from './editions';
import { buildInserts, buildInStatements } from './statements';

type BooleanField = 'favorite' | 'watched' | 'isHidden';

export type OwnedItemRow = Omit<CollectionItem, BooleanField> &
  Record<BooleanField, number> & { document: string };

/** Selects OwnedItemRow from the aliases `item` and `edition`, deleted items included. */
export const SELECT_ITEMS = `
  SELECT item.id AS id, item.user_id AS userId, item.edition_id AS editionId, quantity, condition,
    purchase_price_cents AS purchasePriceCents, purchase_date AS purchaseDate, notes,
    personal_cover_key AS personalCoverKey, personal_cover_path AS personalCoverPath,
    item.favorite AS favorite, item.watched AS watched, item.added_at AS addedAt,
    updated_at AS updatedAt, deleted_at AS deletedAt, sync_state AS syncState,
    mutation_id AS mutationId, is_hidden AS isHidden, edition.document AS document
  FROM collection_items AS item
  JOIN editions AS edition ON edition.id = item.edition_id`;

export function parseItemRow({ document, ...row }: OwnedItemRow): OwnedItem {
  return {
    ...row,
    favorite: row.favorite === 1,
    watched: row.watched === 1,
    isHidden: row.isHidden === 1,
    edition: parseEditionRow({ document }),
  };
}

function toItemRow(item: CollectionItem): Record<string, SqlValue> {
  return {
    id: item.id,
    user_id: item.userId,
    edition_id: item.editionId,
    quantity: item.quantity,
    condition: item.condition,
    purchase_price_cents: item.purchasePriceCents,
    purchase_date: item.purchaseDate,
    notes: item.notes,
    personal_cover_key: item.personalCoverKey,
    personal_cover_path: item.personalCoverPath,
    favorite: Number(item.favorite),
    watched: Number(item.watched),
    added_at: item.addedAt,
    updated_at: item.updatedAt,
    deleted_at: item.deletedAt,
    sync_state: item.syncState,
    mutation_id: item.mutationId,
    is_hidden: Number(item.isHidden),
  };
}

export function buildRemoveItems(ids: string[]): SqlStatement[] {
  return buildInStatements('DELETE FROM collection_items WHERE id IN', ids);
}

/**
 * Returns the statements that store `items` as they are. INSERT OR REPLACE is avoided on purpose:
 * on a second item of one edition it would delete the first, where this fails.
 */
export function buildSaveItems(items: CollectionItem[]): SqlStatement[] {
  return [
    ...buildRemoveItems(items.map((item) => item.id)),
    ...buildInserts('INSERT INTO collection_items', items.map(toItemRow)),
  ];
}
