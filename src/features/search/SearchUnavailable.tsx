import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { tabTargets, useOpenTab } from '../../navigation/useAppNavigation';

export function SearchOffline(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon={WifiOff}
      title={t('search.offline.title')}
      message={t('search.offline.message')}
    >
      <Button
        label={t('collection.find')}
        variant="secondary"
        onPress={() => openTab(tabTargets.findInCollection())}
      />
    </EmptyState>
  );
}

export function SearchFailed({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorState
      title={t('search.failed.title')}
      message={t('search.failed.message')}
      onRetry={onRetry}
    />
  );
}
