import Disc3 from 'lucide-react-native/icons/disc-3';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { tabTargets, useOpenTab } from '../../navigation/useAppNavigation';
import { ExistingAccountButton } from '../auth/ExistingAccountButton';

export function EmptyCollection(): ReactElement {
  const { t } = useTranslation();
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
      <ExistingAccountButton />
    </EmptyState>
  );
}
