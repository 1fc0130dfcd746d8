import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '../components/Columns';
import { Screen, ScreenScrollView } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { AccountCard } from '../features/settings/AccountCard';
import { AccountSection } from '../features/settings/AccountSection';
import { AppSection } from '../features/settings/AppSection';
import { CollectionSection } from '../features/settings/CollectionSection';
import { PremiumSection } from '../features/settings/PremiumSection';
import type { SettingsRoutes } from '../navigation/routes';
import { useAccount } from '../state/hooks';
import { SECTION_GAP } from '../theme/metrics';

export function SettingsScreen({
  navigation,
}: NativeStackScreenProps<SettingsRoutes, 'Settings'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.settings')} />
      <ScreenScrollView isFullWidth>
        <AccountCard onOpenSync={() => navigation.navigate('Sync')} />
        <Columns
          gap={SECTION_GAP}
          first={
            <>
              <PremiumSection />
              <CollectionSection onOpenExport={() => navigation.navigate('Export')} />
            </>
          }
          second={
            <>
              <AppSection onOpenAbout={() => navigation.navigate('About')} />
              {account && <AccountSection email={account.email} />}
            </>
          }
        />
      </ScreenScrollView>
    </Screen>
  );
}
