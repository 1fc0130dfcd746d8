import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureCard, FigureRow } from '../../components/FigureCard';
import type { CollectionTotals } from '../../database/stats';
import { useFormatters } from '../../i18n/useFormatters';

export function MoneyCards({ totals }: { totals: CollectionTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatNumber } = useFormatters();
  const { itemCount, spentCents, paidItemCount, valueCents, valuedItemCount, unpricedItemCount } =
    totals;
  const describeCoverage = (coveredCount: number): string =>
    t('stats.coverage', {
      count: itemCount,
      covered: formatNumber(coveredCount),
      total: formatNumber(itemCount),
    });
  const noValueNote = t(unpricedItemCount > 0 ? 'stats.pricesPending' : 'prices.notEnoughData');
  return (
    <FigureRow>
      <FigureCard
        label={t('stats.totalSpent')}
        value={paidItemCount > 0 ? formatPrice(spentCents) : null}
        note={paidItemCount > 0 ? describeCoverage(paidItemCount) : t('stats.noPurchasePrice')}
      />
      <FigureCard
        label={t('stats.shelfValue')}
        value={valuedItemCount > 0 ? formatPrice(valueCents) : null}
        note={valuedItemCount > 0 ? describeCoverage(valuedItemCount) : noValueNote}
      />
    </FigureRow>
  );
}
