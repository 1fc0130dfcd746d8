import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BreakdownCard } from '../../components/BreakdownCard';
import type { CollectionTotals } from '../../database/stats';
import { useFormatters } from '../../i18n/useFormatters';
import { FORMATS } from '../../lib/domain';
import { joinDetails } from '../../lib/text';

export function FormatsCard({ totals }: { totals: CollectionTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { itemCount, copyCount, countsByFormat } = totals;
  return (
    <BreakdownCard
      total={itemCount}
      label={joinDetails([
        t('stats.itemsOnShelf', { count: itemCount }),
        copyCount > itemCount && t('stats.copies', { total: formatNumber(copyCount) }),
      ])}
      parts={FORMATS.map((format) => ({
        label: t(`common.formats.${format}`),
        count: countsByFormat[format],
        color: format,
      }))}
    />
  );
}
