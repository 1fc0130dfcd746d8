import { useTranslation } from 'react-i18next';

import type { ItemFields } from '../../database/collectionItem';
import { updateItem } from '../../database/itemEdits';
import { useShowToast } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { useWriteGate } from '../offline/WriteGate';

/** Returns a function that saves a one-tap change, such as the favorite star, or says why not. */
export function useQuickEdit(itemId: string): (fields: Partial<ItemFields>) => void {
  const { t } = useTranslation();
  const { database, services } = useRuntime();
  const { runIfWritable } = useWriteGate();
  const showToast = useShowToast();
  return (fields) =>
    runIfWritable(() => {
      services.haptics.play('selection');
      updateItem(database, itemId, fields).catch((error: unknown) => {
        services.crashReporter.reportError(error, 'updateItem');
        showToast({ message: t('common.saveFailed'), tone: 'error' });
      });
    });
}
