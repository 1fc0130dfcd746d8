import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section } from '../../components/Section';
import { type ListingQuery, NO_FILTERS } from '../../database/listing';
import { tabTargets, useOpenTab } from '../../navigation/useAppNavigation';
import { GRID_GAP, useCoverGrid } from '../../responsive/coverGrid';
import { useMeasuredSize } from '../../responsive/useMeasuredSize';
import { GUTTER } from '../../theme/metrics';
import { ItemTile } from '../collection/ItemTile';

const NEWEST_FIRST: ListingQuery = {
  sort: { key: 'added', direction: 'descending' },
  filters: NO_FILTERS,
  findText: '',
};

/** One row of the items that were added last. */
export function RecentItems({ itemCount }: { itemCount: number }): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const [{ width }, handleLayout] = useMeasuredSize();
  const { columnCount, coverWidth } = useCoverGrid(width + 2 * GUTTER);
  return (
    <View onLayout={handleLayout} style={styles.section}>
      <Section title={t('stats.recentItems')}>
        <View style={styles.row}>
          {Array.from({ length: Math.min(itemCount, columnCount) }, (_, index) => (
            <ItemTile
              key={index}
              query={NEWEST_FIRST}
              index={index}
              width={coverWidth}
              selectedItemId={null}
              onOpen={(itemId) => openTab(tabTargets.item(itemId))}
            />
          ))}
        </View>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 10, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: GRID_GAP },
});
