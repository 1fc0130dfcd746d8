import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScrollView } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ConflictList } from '../features/sync/ConflictList';
import { RejectionList } from '../features/sync/RejectionList';
import { SyncFacts, SyncOverview } from '../features/sync/SyncOverview';
import { useSyncRefresh } from '../features/sync/useSyncRefresh';
import type { SettingsRoutes } from '../navigation/routes';
import { useAccount } from '../state/hooks';

export function SyncScreen({
  navigation,
}: NativeStackScreenProps<SettingsRoutes, 'Sync'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isFocused = useIsFocused();
  const refreshControl = useSyncRefresh();

  // The API refused the token while this screen was open.
  useEffect(() => {
    if (account === null && isFocused) navigation.goBack();
  }, [account, isFocused, navigation]);

  return (
    <Screen>
      <ScreenHeader title={t('sync.title')} onBack={navigation.goBack} isCentered />
      {account && (
        <ScreenScrollView refreshControl={refreshControl}>
          <SyncOverview />
          <ConflictList userId={account.id} />
          <RejectionList />
          <SyncFacts />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
