import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Screen, ScreenScrollView } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { Skeleton } from '../components/Skeleton';
import { FAN_COVER_COUNT } from '../features/import-export/CoverFan';
import { loadExportOverview } from '../features/import-export/exportCollection';
import { ExportSummary } from '../features/import-export/ExportSummary';
import type { SettingsRoutes } from '../navigation/routes';
import { tabTargets, useAppNavigation, useOpenTab } from '../navigation/useAppNavigation';
import { useLocalQuery } from '../state/useLocalQuery';
import { radii } from '../theme/metrics';

const SKELETON_HEIGHT = 210;

export function ExportScreen({
  navigation,
}: NativeStackScreenProps<SettingsRoutes, 'Export'>): ReactElement {
  const { t } = useTranslation();
  const appNavigation = useAppNavigation();
  const openTab = useOpenTab();
  const overview = useLocalQuery(['exportOverview'], (database) =>
    loadExportOverview(database, FAN_COVER_COUNT),
  );

  function renderContent(): ReactElement {
    if (overview.isError) {
      return <ErrorState title={t('exportFile.unreadable')} onRetry={overview.refetch} />;
    }
    if (overview.data === undefined) {
      return (
        <ScreenScrollView>
          <Skeleton height={SKELETON_HEIGHT} radius={radii.card} />
          <Skeleton height={SKELETON_HEIGHT} radius={radii.card} />
        </ScreenScrollView>
      );
    }
    if (overview.data.itemCount > 0) return <ExportSummary overview={overview.data} />;
    return (
      <EmptyState
        icon={FileSpreadsheet}
        title={t('exportFile.empty.title')}
        message={t('exportFile.empty.message')}
      >
        <Button
          label={t('collection.empty.scan')}
          icon={ScanBarcode}
          onPress={() => openTab(tabTargets.scan())}
        />
        <Button
          label={t('importFile.link')}
          icon={Download}
          variant="secondary"
          onPress={() => appNavigation.navigate('Import')}
        />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('exportFile.link')} onBack={navigation.goBack} isCentered />
      {renderContent()}
    </Screen>
  );
}
