import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Edition } from '../../api/types';
import type { ItemFields, OwnedItem } from '../../database/collectionItem';
import { mergeItems, updateItem } from '../../database/itemEdits';
import { useShowToast } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { checkEditionOwnership } from '../ownership/checkOwnership';
import { type DuplicateCheck, needsConfirmation } from './DuplicateSheet';
import { type ItemValues, toItemFields } from './itemSchema';
import { storeCover } from './personalCovers';
import { useEditedItemInput } from './useItemInput';
import { type Save, useSave } from './useSave';
import { describeChange } from './useSavedChangeToast';

export interface EditItem {
  save: Save;
  duplicateCheck: DuplicateCheck | null;
  /** `getEdition` resolves to null when the form leaves the edition as it is. */
  submit: (values: ItemValues, getEdition: () => Promise<Edition | null>) => Promise<void>;
  saveAnyway: (check: DuplicateCheck) => void;
  mergeInto: (target: OwnedItem, check: DuplicateCheck) => void;
  dismissDuplicate: () => void;
}

/** Unchanged fields are left out, so that a value synced while the form was open survives. */
function getChangedFields(item: OwnedItem, values: ItemValues): Partial<ItemFields> {
  const entries = Object.entries(toItemFields(values));
  return Object.fromEntries(
    entries.filter(([key, value]) => item[key as keyof ItemFields] !== value),
  );
}

export function useEditItem(item: OwnedItem, onClose: () => void): EditItem {
  const { t } = useTranslation();
  const { database, services } = useRuntime();
  const showToast = useShowToast();
  const save = useSave();
  const [initialItem] = useState(item);
  const initialPhotoUri = useEditedItemInput(item).photoUri;
  const [duplicateCheck, setDuplicateCheck] = useState<DuplicateCheck | null>(null);

  function finishEdit(message: string): true {
    showToast({ message });
    onClose();
    return true;
  }

  async function writeChanges(values: ItemValues, edition: Edition | null): Promise<boolean> {
    const changes = {
      ...getChangedFields(initialItem, values),
      ...(values.photoUri !== initialPhotoUri &&
        (await storeCover(services.fileStorage, values.photoUri))),
      ...(edition && { edition }),
    };
    if (Object.keys(changes).length === 0) {
      onClose();
      return true;
    }
    const result = await updateItem(database, item.id, changes);
    if (result.status === 'saved') return finishEdit(t('itemForm.changesSaved'));
    const ownership = await checkEditionOwnership(database, result.item.edition, item.id);
    setDuplicateCheck({ edition: result.item.edition, ownership, values });
    return false;
  }

  /** A match that the item already had before this edit was accepted then, and is not asked again. */
  async function findNewDuplicate(
    edition: Edition,
    values: ItemValues,
  ): Promise<DuplicateCheck | null> {
    const ownership = await checkEditionOwnership(database, edition, item.id);
    const previousOwnership = await checkEditionOwnership(database, item.edition, item.id);
    const previousIds = needsConfirmation(item.edition, previousOwnership)
      ? previousOwnership.items.map(({ id }) => id)
      : [];
    const isNew = ownership.items.some(({ id }) => !previousIds.includes(id));
    return isNew && needsConfirmation(edition, ownership) ? { edition, ownership, values } : null;
  }

  return {
    save,
    duplicateCheck,
    submit: (values, getEdition) =>
      save.runSave(async () => {
        const edition = await getEdition();
        const check = edition && (await findNewDuplicate(edition, values));
        setDuplicateCheck(check);
        return check === null && writeChanges(values, edition);
      }),
    saveAnyway: ({ values, edition }) => void save.runSave(() => writeChanges(values, edition)),
    mergeInto: (target, { values }) =>
      void save.runSave(async () => {
        const merge = { sourceId: item.id, targetId: target.id, quantity: values.quantity };
        return finishEdit(
          describeChange(t, { kind: 'increased', item: await mergeItems(database, merge) }),
        );
      }),
    dismissDuplicate: () => setDuplicateCheck(null),
  };
}
