import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { CoverGridSkeleton } from '../../components/CoverTile';
import { ErrorState } from '../../components/ErrorState';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ListingQuery } from '../../database/listing';
import { useCoverGrid } from '../../responsive/coverGrid';
import { useMeasuredSize } from '../../responsive/useMeasuredSize';
import { BackupReminder } from '../auth/BackupReminder';
import { CollectionHeader } from './CollectionHeader';
import { EmptyCollection } from './EmptyCollection';
import { ItemGrid } from './ItemGrid';
import { NoMatches } from './NoMatches';
import type { Find } from './useFind';
import { useListingCounts } from './useListing';

interface CollectionBrowserProps {
  query: ListingQuery;
  find: Find;
  selectedItemId: string | null;
  onOpenItem: (itemId: string) => void;
}

/** The header and the grid, or the state that stands in for the grid. */
export function CollectionBrowser({
  query,
  find,
  selectedItemId,
  onOpenItem,
}: CollectionBrowserProps): ReactElement {
  const { t } = useTranslation();
  const [size, handleLayout] = useMeasuredSize();
  const skeletonGrid = useCoverGrid(size.width);
  const { data: counts, isError, refetch } = useListingCounts(query);

  function renderBody(): ReactElement {
    if (isError)
      return <ErrorState title={t('collection.loadFailed')} onRetry={() => void refetch()} />;
    if (counts === undefined)
      return <CoverGridSkeleton grid={skeletonGrid} label={t('common.loading')} />;
    if (counts.totalCount === 0) return <EmptyCollection />;
    if (counts.matchCount === 0) return <NoMatches findText={query.findText} />;
    return (
      <ItemGrid
        query={query}
        itemCount={counts.matchCount}
        width={size.width}
        selectedItemId={selectedItemId}
        onOpenItem={onOpenItem}
      />
    );
  }

  return (
    <>
      {counts && counts.totalCount > 0 ? (
        <CollectionHeader counts={counts} find={find} />
      ) : (
        <ScreenHeader title={t('common.tabs.collection')} />
      )}
      {counts && find.text === '' && <BackupReminder itemCount={counts.totalCount} />}
      <KeyboardAvoidingView behavior="padding" onLayout={handleLayout} style={styles.body}>
        {renderBody()}
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
