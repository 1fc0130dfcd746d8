import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertText } from '../../components/AlertText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { useShowToast } from '../../state/hooks';
import { type Action, useAction } from '../../state/useAction';
import { deleteUnreferencedCovers } from '../item-form/personalCovers';
import { useAccountSummary } from '../sync/useAccountSummary';
import { type LocalDataChoice, signOut } from './sessionLifecycle';

function useSignOut(localData: LocalDataChoice): Action {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useAction('signOut', async (runtime) => {
    await signOut(runtime, localData);
    showToast({ message: t('account.signOut.done') });
    await deleteUnreferencedCovers(runtime.database, runtime.services.fileStorage);
  });
}

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { pendingItemCount = 0, conflictCount = 0 } = useAccountSummary() ?? {};
  const keeping = useSignOut('keep');
  const removal = useSignOut('remove');
  const warningKey = pendingItemCount > 0 ? 'pendingTitle' : 'conflictTitle';
  const count = pendingItemCount > 0 ? pendingItemCount : conflictCount;
  return (
    <Sheet
      title={t('account.signOut.action')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('account.signOut.keep')}
            isBusy={keeping.isRunning}
            onPress={keeping.run}
          />
          <Button
            label={t('account.signOut.remove')}
            variant="destructive"
            isBusy={removal.isRunning}
            onPress={removal.run}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('account.signOut.message')}</Text>
      {count > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t(`account.signOut.${warningKey}`, { count, total: formatNumber(count) })}
          message={t('account.signOut.lossWarning')}
        />
      )}
      {(keeping.hasFailed || removal.hasFailed) && (
        <AlertText>{t('account.signOut.failed')}</AlertText>
      )}
    </Sheet>
  );
}
