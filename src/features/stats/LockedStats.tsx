import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { FigureRow } from '../../components/FigureCard';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { LockedFigureCard } from '../billing/LockedFigureCard';

export function LockedMoneyCards(): ReactElement {
  const { t } = useTranslation();
  return (
    <FigureRow>
      <LockedFigureCard feature="stats" label={t('stats.totalSpent')} />
      <LockedFigureCard feature="stats" label={t('stats.shelfValue')} />
    </FigureRow>
  );
}

/** Names the charts that Premium adds, with no figure. */
export function LockedCharts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openPaywall = (): void => navigation.navigate('Paywall', { feature: 'stats' });
  return (
    <>
      <ListCard>
        <ListRow
          icon={ChartPie}
          label={t('stats.genres')}
          description={t('stats.locked.genres')}
          isLocked
          onPress={openPaywall}
        />
        <ListRow
          icon={ChartColumn}
          label={t('stats.addedByMonth')}
          description={t('stats.locked.months')}
          isLocked
          onPress={openPaywall}
        />
      </ListCard>
      <Button label={t('stats.locked.action')} onPress={openPaywall} style={styles.button} />
    </>
  );
}

const styles = StyleSheet.create({ button: { width: '100%', maxWidth: 420, alignSelf: 'center' } });
