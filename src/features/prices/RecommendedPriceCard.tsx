import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Edition } from '../../api/types';
import { FigureCard } from '../../components/FigureCard';
import { findPrice } from '../../database/prices';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsOnline } from '../../state/hooks';
import { queryKeys } from '../../state/queryKeys';
import { useRuntime } from '../../state/RuntimeProvider';
import { useLocalQuery } from '../../state/useLocalQuery';
import { LockedFigureCard } from '../billing/LockedFigureCard';
import { useIsPremium } from '../billing/usePremiumGate';
import { downloadPrices } from './priceCache';

export function RecommendedPriceCard({ edition }: { edition: Edition }): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  if (!isPremium) return <LockedFigureCard feature="prices" label={t('prices.recommended')} />;
  if (edition.source === 'manual')
    return (
      <FigureCard label={t('prices.recommended')} value={null} note={t('prices.notEnoughData')} />
    );
  return <CatalogPriceCard editionId={edition.id} />;
}

function CatalogPriceCard({ editionId }: { editionId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const { data: price } = useLocalQuery(['price', editionId], (database) =>
    findPrice(database, editionId),
  );
  // The background download may be far from this edition, or waiting to retry.
  const download = useQuery({
    queryKey: queryKeys.remote('price', editionId),
    queryFn: () => downloadPrices(runtime, [editionId]).then(() => true),
    enabled: isOnline && price === null,
  });

  function describePrice(): string {
    if (price)
      return price.priceCents === null
        ? t('prices.notEnoughData')
        : t('prices.median', { count: price.sampleCount });
    if (price === null && !isOnline) return t('prices.needsConnection');
    return t(download.isError ? 'prices.unavailable' : 'prices.loading');
  }

  const priceCents = price?.priceCents ?? null;
  return (
    <FigureCard
      label={t('prices.recommended')}
      value={priceCents === null ? null : formatPrice(priceCents)}
      note={describePrice()}
    />
  );
}
