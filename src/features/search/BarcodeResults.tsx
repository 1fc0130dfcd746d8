import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { fetchBarcodeEditions } from '../../api/fetchBarcodeEditions';
import type { Edition } from '../../api/types';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { findItemsByBarcode } from '../../database/itemQueries';
import { removeDuplicatesBy } from '../../lib/arrays';
import { formatBarcode } from '../../lib/domain';
import { useIsOnline } from '../../state/hooks';
import { queryKeys, STALE_TIME_MS } from '../../state/queryKeys';
import { useRuntime } from '../../state/RuntimeProvider';
import { useLocalQuery } from '../../state/useLocalQuery';
import { radii } from '../../theme/metrics';
import { IncludedTitles } from '../edition-detail/IncludedTitles';
import { EditionRow } from '../title-detail/EditionRow';
import { useEditionOwnerships } from '../title-detail/useEditionOwnerships';
import { useOpenManualEntry } from '../title-detail/useOpenManualEntry';
import { SearchFailed, SearchOffline } from './SearchUnavailable';

interface BarcodeResultsProps {
  barcode: string;
  onAddEdition: (edition: Edition) => void;
  onSearchByTitle: () => void;
}

/** The editions of a barcode typed in the field. The genre and the filters do not apply. */
export function BarcodeResults({
  barcode,
  onAddEdition,
  onSearchByTitle,
}: BarcodeResultsProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const isOnline = useIsOnline();
  const openManualEntry = useOpenManualEntry();
  const lookup = useQuery({
    queryKey: queryKeys.remote('barcodeEditions', barcode),
    queryFn: ({ signal }) => fetchBarcodeEditions(api, barcode, { signal }),
    enabled: isOnline,
    staleTime: STALE_TIME_MS.catalog,
  });
  const { data: items = [] } = useLocalQuery(['barcodeItems', barcode], (database) =>
    findItemsByBarcode(database, barcode),
  );
  // A disc that the user owns is found even when the catalog lacks it or does not answer.
  const editions = lookup.data?.length ? lookup.data : items.map((item) => item.edition);
  const ownerships = useEditionOwnerships(editions);

  if (editions.length === 0) {
    if (!isOnline) return <SearchOffline />;
    if (lookup.isError) return <SearchFailed onRetry={() => void lookup.refetch()} />;
    if (lookup.isSuccess) {
      return (
        <EmptyState
          icon={ScanBarcode}
          title={t('search.barcode.unknownTitle')}
          message={t('search.barcode.unknownMessage')}
        >
          <Button label={t('search.barcode.searchByTitle')} onPress={onSearchByTitle} />
          <Button
            label={t('search.addManually')}
            icon={Plus}
            variant="secondary"
            onPress={() => openManualEntry({ barcode })}
          />
        </EmptyState>
      );
    }
  }

  const titles = removeDuplicatesBy(
    editions.flatMap((edition) => edition.includedTitles),
    (title) => title.titleId,
  );
  return (
    <ScreenScrollView isFullWidth keyboardDismissMode="on-drag">
      <Section title={t('search.barcode.heading', { barcode: formatBarcode(barcode) })}>
        {editions.length === 0 ? (
          <View accessible role="progressbar" aria-label={t('search.searching')}>
            <Skeleton height={74} radius={radii.card} />
          </View>
        ) : (
          <ListCard>
            {editions.map((edition) => (
              <EditionRow
                key={edition.id}
                edition={edition}
                ownership={ownerships?.get(edition.id)}
                onAdd={onAddEdition}
              />
            ))}
          </ListCard>
        )}
      </Section>
      {titles.length > 0 && <IncludedTitles titles={titles} />}
    </ScreenScrollView>
  );
}
