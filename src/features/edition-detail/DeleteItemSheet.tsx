import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertText } from '../../components/AlertText';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { OwnedItem } from '../../database/collectionItem';
import { deleteItem } from '../../database/itemEdits';
import { useShowToast } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';

interface DeleteItemSheetProps {
  item: OwnedItem;
  onClose: () => void;
}

/** The page that shows the item leaves by itself once the item is gone. */
export function DeleteItemSheet({ item, onClose }: DeleteItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { database, services } = useRuntime();
  const showToast = useShowToast();
  const { title } = item.edition;
  const deletion = useMutation({
    mutationFn: () => deleteItem(database, item.id),
    onSuccess: () => {
      onClose();
      showToast({ message: t('editionDetail.deleted', { title }) });
    },
    onError: (error) => services.crashReporter.reportError(error, 'deleteItem'),
  });
  return (
    <ConfirmSheet
      title={t('editionDetail.deleteTitle', { title })}
      message={t('editionDetail.deleteMessage', { count: item.quantity })}
      confirmLabel={t('common.delete')}
      confirmVariant="destructive"
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    >
      {deletion.isError && <AlertText>{t('common.saveFailed')}</AlertText>}
    </ConfirmSheet>
  );
}
