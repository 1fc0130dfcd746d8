import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { type SavedChange, undoChange } from '../../database/savedChanges';
import { useShowToast } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';

export function describeChange(
  t: TFunction,
  { kind, item }: Pick<SavedChange, 'kind' | 'item'>,
): string {
  return t(`itemForm.saved.${kind}`, { title: item.edition.title, quantity: item.quantity });
}

/** The returned function resolves to false, after showing an error, when the write fails. */
export function useUndoChange(): (change: SavedChange) => Promise<boolean> {
  const { t } = useTranslation();
  const { database, services } = useRuntime();
  const showToast = useShowToast();
  return async (change) => {
    try {
      await undoChange(database, change);
      return true;
    } catch (error) {
      services.crashReporter.reportError(error, 'undoChange');
      showToast({ message: t('common.saveFailed'), tone: 'error' });
      return false;
    }
  };
}

export function useSavedChangeToast(): (change: SavedChange) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const undo = useUndoChange();
  return (change) =>
    showToast({
      message: describeChange(t, change),
      action: { label: t('common.undo'), onPress: () => void undo(change) },
    });
}
