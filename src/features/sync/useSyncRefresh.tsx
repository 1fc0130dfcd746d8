import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAccount, useIsOnline, useShowToast } from '../../state/hooks';
import { useColors } from '../../theme/ThemeProvider';
import { useSyncEngine } from './SyncProvider';

/** Returns a list's `refreshControl`, which syncs and says when that fails. */
export function useSyncRefresh(): ReactElement<RefreshControlProps> | undefined {
  const { t } = useTranslation();
  const colors = useColors();
  const engine = useSyncEngine();
  const account = useAccount();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshCollection(): Promise<void> {
    setIsRefreshing(true);
    await engine.synchronize();
    setIsRefreshing(false);
    if (!isOnline) {
      showToast({ tone: 'error', message: t('sync.status.offline') });
    } else if (engine.statusStore.getState().failure === 'request') {
      showToast({ tone: 'error', message: t('sync.status.requestFailed') });
    }
  }

  if (account === null) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshCollection}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.elevated}
    />
  );
}
