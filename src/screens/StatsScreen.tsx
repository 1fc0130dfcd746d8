import { useIsFocused } from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { loadStats } from '../features/stats/loadStats';
import { StatsCards, StatsSkeleton } from '../features/stats/StatsCards';
import { tabTargets, useOpenTab } from '../navigation/useAppNavigation';
import { useLocalQuery } from '../state/useLocalQuery';

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  // The totals read every item, so they wait for this tab instead of following each scan.
  const {
    data: stats,
    isError,
    refetch,
  } = useLocalQuery(['stats'], (database) => loadStats(database, new Date()), {
    isEnabled: useIsFocused(),
  });

  function renderBody(): ReactElement {
    if (isError)
      return <ErrorState title={t('collection.loadFailed')} onRetry={() => void refetch()} />;
    if (stats === undefined) return <StatsSkeleton />;
    if (stats.totals.itemCount > 0) return <StatsCards stats={stats} />;
    return (
      <EmptyState icon={ChartPie} title={t('stats.empty.title')} message={t('stats.empty.message')}>
        <Button
          label={t('collection.empty.scan')}
          icon={ScanBarcode}
          onPress={() => openTab(tabTargets.scan())}
        />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.stats')} />
      {renderBody()}
    </Screen>
  );
}
