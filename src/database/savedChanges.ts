import type { Edition } from '../api/types';
import type { OwnedItem } from './collectionItem';
import type { Database } from './database';
import { changeQuantity, deleteItem, updateItem } from './itemEdits';

/** What an Add Sheet or Manual Entry did, with what it takes to undo it. `item` is the result. */
export type SavedChange =
  | { kind: 'added'; item: OwnedItem }
  | { kind: 'increased'; item: OwnedItem; difference: number }
  | { kind: 'claimed'; item: OwnedItem; previousEdition: Edition };

export async function undoChange(database: Database, change: SavedChange): Promise<void> {
  const { id } = change.item;
  if (change.kind === 'added') await deleteItem(database, id);
  else if (change.kind === 'increased') await changeQuantity(database, id, -change.difference);
  else await updateItem(database, id, { edition: change.previousEdition });
}
