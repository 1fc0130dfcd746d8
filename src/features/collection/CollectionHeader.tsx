import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../lib/text';
import { useLayout } from '../../responsive/layout';
import { usePreference } from '../../state/hooks';
import { GUTTER } from '../../theme/metrics';
import { FilterChips } from './FilterChips';
import { SortSheet } from './SortSheet';
import type { Find } from './useFind';
import type { ListingCounts } from './useListing';

interface CollectionHeaderProps {
  counts: ListingCounts;
  find: Find;
}

export function CollectionHeader({ counts, find }: CollectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { hasRail: isWide } = useLayout();
  const [sort] = usePreference('collectionSort');
  const [isSortOpen, setIsSortOpen] = useState(false);

  const { totalCount, matchCount } = counts;
  const countLabel =
    matchCount === totalCount
      ? t('collection.itemCount', { count: totalCount, total: formatNumber(totalCount) })
      : t('collection.matchCount', {
          matches: formatNumber(matchCount),
          total: formatNumber(totalCount),
        });
  const findField = (
    <SearchField
      // A new request mounts the field again, which focuses it.
      key={find.openedAt}
      label={t('collection.find')}
      autoFocus={find.openedAt !== null}
      value={find.text}
      onChangeText={find.setText}
      style={isWide ? styles.inlineField : styles.field}
    />
  );
  const isFindRowOpen = !isWide && (find.openedAt !== null || find.text !== '');

  return (
    <View style={styles.header}>
      <ScreenHeader
        title={t('common.tabs.collection')}
        caption={joinDetails([countLabel, t(`collection.sort.${sort.key}Key.caption`)])}
      >
        {isWide && findField}
        {!isWide && (
          <IconButton
            icon={isFindRowOpen ? X : Search}
            label={t(isFindRowOpen ? 'collection.closeFind' : 'collection.find')}
            onPress={isFindRowOpen ? find.close : find.open}
          />
        )}
        <IconButton
          icon={ArrowUpDown}
          label={t('collection.sort.open')}
          onPress={() => setIsSortOpen(true)}
        />
      </ScreenHeader>
      {isFindRowOpen && findField}
      {!isFindRowOpen && find.text === '' && <FilterChips totalCount={totalCount} />}
      {isSortOpen && <SortSheet onClose={() => setIsSortOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 10 },
  field: { marginHorizontal: GUTTER },
  inlineField: { flex: 1, maxWidth: 300 },
});
