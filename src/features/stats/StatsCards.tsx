import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Columns } from '../../components/Columns';
import { ScreenScrollView } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useLayout } from '../../responsive/layout';
import { radii } from '../../theme/metrics';
import { useIsPremium } from '../billing/usePremiumGate';
import { ChartCard } from './ChartCard';
import { FormatsCard } from './FormatsCard';
import { GenreChart } from './GenreChart';
import type { Stats } from './loadStats';
import { LockedCharts, LockedMoneyCards } from './LockedStats';
import { MoneyCards } from './MoneyCards';
import { MonthChart } from './MonthChart';
import { RecentItems } from './RecentItems';

const CARD_GAP = 10;

export function StatsCards({ stats }: { stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const { isTablet } = useLayout();
  const { totals, genreShares, months } = stats;
  return (
    <ScreenScrollView isFullWidth contentContainerStyle={styles.cards}>
      <Columns
        gap={CARD_GAP}
        first={<FormatsCard totals={totals} />}
        second={isPremium ? <MoneyCards totals={totals} /> : <LockedMoneyCards />}
      />
      {isPremium ? (
        <Columns
          gap={CARD_GAP}
          first={
            <ChartCard title={t('stats.genres')}>
              <GenreChart shares={genreShares} />
            </ChartCard>
          }
          second={
            <ChartCard title={t('stats.addedByMonth')}>
              <MonthChart months={months} />
            </ChartCard>
          }
        />
      ) : (
        <LockedCharts />
      )}
      {isTablet && <RecentItems itemCount={totals.itemCount} />}
    </ScreenScrollView>
  );
}

export function StatsSkeleton(): ReactElement {
  return (
    <ScreenScrollView isFullWidth contentContainerStyle={styles.cards}>
      <Skeleton height={116} radius={radii.card} />
      <Skeleton height={96} radius={radii.card} />
      <Skeleton height={194} radius={radii.card} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ cards: { gap: CARD_GAP } });
