import { useState } from 'react';

import type { OwnedItem } from '../../database/collectionItem';
import type { SavedChange } from '../../database/savedChanges';
import { useRuntime } from '../../state/RuntimeProvider';
import { type DuplicateCheck, needsConfirmation } from '../item-form/DuplicateSheet';
import { useItemWrites } from '../item-form/useItemWrites';
import { type Save, useSave } from '../item-form/useSave';
import { checkEditionOwnership } from '../ownership/checkOwnership';
import { buildManualEdition } from './buildManualEdition';
import type { ManualEntryValues } from './manualEntrySchema';

interface ManualEntry {
  save: Save;
  duplicateCheck: DuplicateCheck | null;
  submit: (values: ManualEntryValues) => Promise<void>;
  saveAnyway: (check: DuplicateCheck) => void;
  increaseQuantity: (item: OwnedItem, check: DuplicateCheck) => void;
  dismissDuplicate: () => void;
}

export function useManualEntry(onSaved: (change: SavedChange) => void): ManualEntry {
  const { database } = useRuntime();
  const save = useSave();
  const [duplicateCheck, setDuplicateCheck] = useState<DuplicateCheck | null>(null);
  const writes = useItemWrites((change) => {
    setDuplicateCheck(null);
    onSaved(change);
  });

  return {
    save,
    duplicateCheck,
    submit: (values) =>
      save.runSave(async () => {
        const edition = await buildManualEdition(database, values);
        const ownership = await checkEditionOwnership(database, edition);
        if (!needsConfirmation(edition, ownership)) return writes.addEdition(edition, values);
        setDuplicateCheck({ edition, ownership, values });
        return false;
      }),
    saveAnyway: ({ edition, values }) =>
      void save.runSave(() => writes.addEdition(edition, values)),
    increaseQuantity: (item, { values }) =>
      void save.runSave(() => writes.increaseQuantity(item, values.quantity)),
    dismissDuplicate: () => setDuplicateCheck(null),
  };
}
