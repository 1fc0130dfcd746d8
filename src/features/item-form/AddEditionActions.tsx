import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ownership } from '../ownership/getOwnershipStatus';
import { FormActions, IncreaseActions } from './FormActions';
import type { AddEdition } from './useAddEdition';

interface AddEditionActionsProps {
  state: AddEdition;
  ownership: Ownership;
  onOpenForm: () => void;
  onCancel: () => void;
}

/** "Save" is never offered for a duplicate until the user has chosen to add it. */
export function AddEditionActions({
  state,
  ownership,
  onOpenForm,
  onCancel,
}: AddEditionActionsProps): ReactElement {
  const { t } = useTranslation();
  const { save, showsForm } = state;
  const [item] = ownership.items;
  const onPress = showsForm ? state.submit : onOpenForm;

  if (ownership.status === 'same_edition' && item) {
    return (
      <IncreaseActions
        item={item}
        difference={1}
        save={save}
        onPress={() => state.increaseQuantity(item)}
        onCancel={onCancel}
      />
    );
  }
  if (ownership.status === 'same_format' && !state.isConfirmed) {
    return (
      <FormActions
        label={t('itemForm.addAnyway')}
        variant="secondary"
        save={save}
        onPress={onPress}
        onCancel={onCancel}
      />
    );
  }
  if (showsForm) return <FormActions label={t('common.save')} save={save} onPress={onPress} />;
  return (
    <FormActions
      label={t('itemForm.add')}
      variant="secondary"
      save={save}
      onPress={onPress}
      onCancel={onCancel}
    />
  );
}
