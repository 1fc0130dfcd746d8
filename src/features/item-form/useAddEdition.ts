import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import type { Edition } from '../../api/types';
import type { OwnedItem } from '../../database/collectionItem';
import type { SavedChange } from '../../database/savedChanges';
import { useWriteGate } from '../offline/WriteGate';
import { isDuplicate } from '../ownership/getOwnershipStatus';
import { useOwnershipAnnouncement } from '../ownership/useAnnouncement';
import { usePrefetchTitles } from '../ownership/useTitleCache';
import type { FormatOption } from './formatOptions';
import { type ItemInput, itemSchema, type ItemValues } from './itemSchema';
import { useFormatOptions } from './useFormatOptions';
import { useNewItemInput } from './useItemInput';
import { useItemWrites } from './useItemWrites';
import { type Save, useSave } from './useSave';

export interface AddEdition {
  form: UseFormReturn<ItemInput, unknown, ItemValues>;
  /** The edition in the form's format, with its ownership. Undefined until it is checked. */
  option: FormatOption | undefined;
  hasCheckFailed: boolean;
  /** False while only the answer is shown: the edition is a duplicate, or the app is read-only. */
  showsForm: boolean;
  /** True once the user has chosen to add the edition that `option` holds despite a duplicate. */
  isConfirmed: boolean;
  save: Save;
  retryCheck: () => void;
  openForm: () => void;
  submit: () => void;
  increaseQuantity: (item: OwnedItem) => void;
  claimItem: (item: OwnedItem) => void;
}

export function useAddEdition(
  edition: Edition,
  onSaved: (change: SavedChange) => void,
): AddEdition {
  const form = useForm({
    resolver: zodResolver(itemSchema),
    defaultValues: useNewItemInput(edition.format),
    mode: 'onTouched',
  });
  const format = useWatch({ control: form.control, name: 'format' }) ?? edition.format;
  const options = useFormatOptions(edition);
  const option = options.data?.[format];
  const initialOwnership = options.data?.[edition.format].ownership;
  const save = useSave();
  const writes = useItemWrites(onSaved);
  const [isConfirmed, setIsConfirmed] = useState(false);

  // Once the user could write, the form stays usable even if the signal drops.
  const gate = useWriteGate();
  const [isWritable, setIsWritable] = useState(gate.canWrite);
  if (gate.canWrite && !isWritable) setIsWritable(true);
  const runIfWritable = (action: () => void): void =>
    isWritable ? action() : gate.runIfWritable(action);

  const isGuarded =
    initialOwnership === undefined || (isDuplicate(initialOwnership) && !isConfirmed);
  const showsForm = isWritable && (!isGuarded || form.formState.isDirty);
  usePrefetchTitles(edition, showsForm);
  useOwnershipAnnouncement(option?.edition ?? edition, option?.ownership);

  return {
    form,
    option,
    hasCheckFailed: options.isError,
    showsForm,
    isConfirmed: isConfirmed && format === edition.format,
    save,
    retryCheck: () => void options.refetch(),
    openForm: () => runIfWritable(() => setIsConfirmed(true)),
    submit: () =>
      void form.handleSubmit((values) =>
        save.runSave(async () => option !== undefined && writes.addEdition(option.edition, values)),
      )(),
    increaseQuantity: (item) =>
      runIfWritable(() => void save.runSave(() => writes.increaseQuantity(item, 1))),
    claimItem: (item) =>
      runIfWritable(
        () => void save.runSave(() => writes.claimItem(item, option?.edition ?? edition)),
      ),
  };
}
