import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../components/ErrorBanner';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import { useShowToast } from '../../state/hooks';
import { useAction } from '../../state/useAction';
import { deleteUnreferencedCovers } from '../item-form/personalCovers';
import { deleteAccount } from './sessionLifecycle';

interface DeleteAccountSheetProps {
  email: string;
  onClose: () => void;
}

export function DeleteAccountSheet({ email, onClose }: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [keepsCopy, setKeepsCopy] = useState(false);
  const deletion = useAction('deleteAccount', async (runtime) => {
    await deleteAccount(runtime, keepsCopy ? 'keep' : 'remove');
    showToast({ message: t('account.deletion.done') });
    await deleteUnreferencedCovers(runtime.database, runtime.services.fileStorage);
  });
  const keepCopyLabel = t('account.deletion.keepCopy');
  return (
    <ConfirmSheet
      title={t('account.deletion.title')}
      message={t('account.deletion.message', { email })}
      confirmLabel={t('account.deletion.confirm')}
      confirmVariant="destructive"
      isBusy={deletion.isRunning}
      onConfirm={deletion.run}
      onCancel={onClose}
    >
      <ListCard>
        <ListRow
          label={keepCopyLabel}
          accessory={<Toggle label={keepCopyLabel} value={keepsCopy} onChange={setKeepsCopy} />}
        />
      </ListCard>
      {deletion.hasFailed && (
        <ErrorBanner
          icon={CircleAlert}
          title={t('account.deletion.failedTitle')}
          message={t('account.deletion.failedMessage')}
        />
      )}
    </ConfirmSheet>
  );
}
