import type { Edition } from '../api/types';
import type { Condition } from '../lib/domain';

export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

/** The fields of an item that the user sets. */
export interface ItemFields {
  quantity: number;
  condition: Condition;
  purchasePriceCents: number | null;
  /** YYYY-MM-DD. */
  purchaseDate: string | null;
  notes: string;
  /** The photo's path in FileStorage; null when this device has no copy of it. */
  personalCoverPath: string | null;
  /** The photo's key on the server; null until it is uploaded. */
  personalCoverKey: string | null;
  favorite: boolean;
  watched: boolean;
}

export interface CollectionItem extends ItemFields {
  id: string;
  /** Null for an item that belongs to no account. */
  userId: string | null;
  editionId: string;
  addedAt: string;
  updatedAt: string;
  deletedAt: string | null;
  syncState: SyncState;
  /** New with each edit, so that the server applies a repeated push only once. */
  mutationId: string;
  /** Left out of the grid after a declined merge, but still seen by the owned check. */
  isHidden: boolean;
}

export interface OwnedItem extends CollectionItem {
  edition: Edition;
}

export const DEFAULT_ITEM_FIELDS: ItemFields = {
  quantity: 1,
  condition: 'good',
  purchasePriceCents: null,
  purchaseDate: null,
  notes: '',
  personalCoverPath: null,
  personalCoverKey: null,
  favorite: false,
  watched: false,
};
