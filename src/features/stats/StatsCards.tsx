import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScreenScrollView } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { radii } from '../../theme/metrics';
import { useIsPremium } from '../billing/usePremiumGate';
import { ChartCard } from './ChartCard';
import { FormatsCard } from './FormatsCard';
import { GenreChart } from './GenreChart';
import type { Stats } from './loadStats';
import { LockedStats } from './LockedStats';
import { MoneyCards } from './MoneyCards';
import { MonthChart } from './MonthChart';

export function StatsCards({ stats }: { stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  return (
    <ScreenScrollView contentContainerStyle={styles.cards}>
      <FormatsCard totals={stats.totals} />
      {isPremium ? (
        <>
          <MoneyCards totals={stats.totals} />
          <ChartCard title={t('stats.genres')}>
            <GenreChart shares={stats.genreShares} />
          </ChartCard>
          <ChartCard title={t('stats.addedByMonth')}>
            <MonthChart months={stats.months} />
          </ChartCard>
        </>
      ) : (
        <LockedStats />
      )}
    </ScreenScrollView>
  );
}

export function StatsSkeleton(): ReactElement {
  return (
    <ScreenScrollView contentContainerStyle={styles.cards}>
      <Skeleton height={116} radius={radii.card} />
      <Skeleton height={96} radius={radii.card} />
      <Skeleton height={194} radius={radii.card} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ cards: { gap: 10 } });
