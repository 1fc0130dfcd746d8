import Disc3 from 'lucide-react-native/icons/disc-3';
import Download from 'lucide-react-native/icons/download';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { tabTargets, useAppNavigation, useOpenTab } from '../../navigation/useAppNavigation';
import { ExistingAccountButton } from '../auth/ExistingAccountButton';

export function EmptyCollection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon={Disc3}
      title={t('collection.empty.title')}
      message={t('collection.empty.message')}
    >
      <Button
        label={t('collection.empty.scan')}
        icon={ScanBarcode}
        onPress={() => openTab(tabTargets.scan())}
      />
      <Button
        label={t('collection.empty.search')}
        icon={Search}
        variant="secondary"
        onPress={() => openTab(tabTargets.search())}
      />
      <View>
        <Button
          label={t('importFile.link')}
          icon={Download}
          variant="plain"
          size="compact"
          onPress={() => navigation.navigate('Import')}
        />
        <ExistingAccountButton />
      </View>
    </EmptyState>
  );
}
