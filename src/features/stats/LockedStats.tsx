import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { FigureRow } from '../../components/FigureCard';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { LockedFigureCard } from '../billing/LockedFigureCard';

/** Names what Premium adds to Stats, with no figure. */
export function LockedStats(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openPaywall = (): void => navigation.navigate('Paywall', { feature: 'stats' });
  return (
    <>
      <FigureRow>
        <LockedFigureCard feature="stats" label={t('stats.totalSpent')} />
        <LockedFigureCard feature="stats" label={t('stats.shelfValue')} />
      </FigureRow>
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
      <Button label={t('stats.locked.action')} onPress={openPaywall} />
    </>
  );
}
