import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Edition } from '../../api/types';
import { Sheet } from '../../components/Sheet';
import type { OwnedItem } from '../../database/collectionItem';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRuntime } from '../../state/RuntimeProvider';
import { buildManualEdition } from '../manual-entry/buildManualEdition';
import { ManualEditionFields } from '../manual-entry/ManualEditionFields';
import { manualEntrySchema, toManualEditionInput } from '../manual-entry/manualEntrySchema';
import { usePrefetchTitles } from '../ownership/useTitleCache';
import { CopyFields } from './CopyFields';
import { DuplicateSheet } from './DuplicateSheet';
import { EditionSummary } from './EditionSummary';
import { FormActions } from './FormActions';
import { FormatField } from './FormatField';
import { loadFormatOptions } from './formatOptions';
import { itemSchema } from './itemSchema';
import { useDiscardPrompt } from './useDiscardPrompt';
import { type EditItem, useEditItem } from './useEditItem';
import { useFormatOptions } from './useFormatOptions';
import { useEditedItemInput } from './useItemInput';

interface EditItemSheetProps {
  item: OwnedItem;
  /** Also called after a save. */
  onClose: () => void;
}

/** The Edit Form. Open it through `runIfWritable`. */
export function EditItemSheet(props: EditItemSheetProps): ReactElement {
  return props.item.edition.source === 'manual' ? (
    <ManualItemForm {...props} />
  ) : (
    <CatalogItemForm {...props} />
  );
}

function CatalogItemForm({ item, onClose }: EditItemSheetProps): ReactElement {
  const { database } = useRuntime();
  const edit = useEditItem(item, onClose);
  const form = useForm({
    resolver: zodResolver(itemSchema),
    defaultValues: useEditedItemInput(item),
    mode: 'onTouched',
  });
  const format = useWatch({ control: form.control, name: 'format' }) ?? item.edition.format;
  const edition = useFormatOptions(item.edition, item.id).data?.[format].edition ?? item.edition;
  usePrefetchTitles(item.edition, format !== item.edition.format);

  async function getEdition(): Promise<Edition | null> {
    if (format === form.formState.defaultValues?.format) return null;
    return (await loadFormatOptions(database, item.edition))[format].edition;
  }

  return (
    <FormProvider {...form}>
      <EditSheet
        edit={edit}
        header={<EditionSummary edition={edition} />}
        onSubmit={() => void form.handleSubmit((values) => edit.submit(values, getEdition))()}
        onClose={onClose}
      >
        <FormatField makesManualEdition={edition.source === 'manual'} />
      </EditSheet>
    </FormProvider>
  );
}

function ManualItemForm({ item, onClose }: EditItemSheetProps): ReactElement {
  const { database } = useRuntime();
  const edit = useEditItem(item, onClose);
  const form = useForm({
    resolver: zodResolver(manualEntrySchema),
    defaultValues: { ...useEditedItemInput(item), ...toManualEditionInput(item.edition) },
    mode: 'onTouched',
  });
  const submit = form.handleSubmit((values) =>
    edit.submit(values, () => buildManualEdition(database, values, item.edition)),
  );
  return (
    <FormProvider {...form}>
      <EditSheet edit={edit} onSubmit={() => void submit()} onClose={onClose}>
        <ManualEditionFields />
      </EditSheet>
    </FormProvider>
  );
}

interface EditSheetProps {
  edit: EditItem;
  header?: ReactNode;
  onSubmit: () => void;
  onClose: () => void;
  /** The fields of the edition, shown above those of the copy. */
  children: ReactNode;
}

function EditSheet({ edit, header, onSubmit, onClose, children }: EditSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirmDiscard, discardSheet } = useDiscardPrompt(useFormState().isDirty);
  const { save, duplicateCheck } = edit;

  function viewItem({ id }: OwnedItem): void {
    confirmDiscard(() => {
      onClose();
      navigation.navigate('EditionDetail', { itemId: id });
    });
  }

  return (
    <Sheet
      title={t('itemForm.editTitle')}
      header={header}
      footer={<FormActions label={t('common.save')} save={save} onPress={onSubmit} />}
      onClose={() => confirmDiscard(onClose)}
    >
      {children}
      <CopyFields />
      {duplicateCheck ? (
        <DuplicateSheet
          isEdit
          check={duplicateCheck}
          save={save}
          onIncrease={(target) => edit.mergeInto(target, duplicateCheck)}
          onSaveAnyway={() => edit.saveAnyway(duplicateCheck)}
          onViewItem={viewItem}
          onCancel={edit.dismissDuplicate}
        >
          {discardSheet}
        </DuplicateSheet>
      ) : (
        discardSheet
      )}
    </Sheet>
  );
}
