import type { Edition } from '../../api/types';
import type { OwnedItem } from '../../database/collectionItem';
import { addItem, changeQuantity, updateItem } from '../../database/itemEdits';
import type { SavedChange } from '../../database/savedChanges';
import { useRuntime } from '../../state/RuntimeProvider';
import { type ItemValues, toItemFields } from './itemSchema';
import { storeCover } from './personalCovers';

/** Each write resolves to false when the database refused it and nothing changed. */
interface ItemWrites {
  addEdition: (edition: Edition, values: ItemValues) => Promise<boolean>;
  increaseQuantity: (item: OwnedItem, difference: number) => Promise<boolean>;
  claimItem: (item: OwnedItem, edition: Edition) => Promise<boolean>;
}

export function useItemWrites(onSaved: (change: SavedChange) => void): ItemWrites {
  const { database, services, preferencesStore } = useRuntime();

  function reportChange(status: string, change: SavedChange): boolean {
    if (status === 'saved') onSaved(change);
    return status === 'saved';
  }

  return {
    async addEdition(edition, values) {
      const cover = await storeCover(services.fileStorage, values.photoUri);
      const { status, item } = await addItem(database, edition, {
        ...toItemFields(values),
        ...cover,
      });
      preferencesStore.setState({ lastCondition: values.condition, lastFormat: values.format });
      return reportChange(status, { kind: 'added', item });
    },
    async increaseQuantity({ id }, difference) {
      const { status, item } = await changeQuantity(database, id, difference);
      return reportChange(status, { kind: 'increased', item, difference });
    },
    async claimItem({ id, edition: previousEdition }, edition) {
      const { status, item } = await updateItem(database, id, { edition });
      return reportChange(status, { kind: 'claimed', item, previousEdition });
    },
  };
}
