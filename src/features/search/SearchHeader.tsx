import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import type { TextFieldHandle } from '../../components/TextField';
import { useLayout } from '../../responsive/layout';
import { countActiveFilters } from '../../state/searchFilters';
import { GUTTER } from '../../theme/metrics';
import { useColors } from '../../theme/ThemeProvider';
import { usePremiumGate } from '../billing/usePremiumGate';
import { SearchFilterSheet } from './SearchFilterSheet';
import { useRecentSearches } from './useRecentSearches';
import type { SearchInput } from './useSearchInput';

interface SearchHeaderProps {
  input: SearchInput;
  /** True while the previous covers stand in for those of the current query. */
  isSearching: boolean;
  fieldRef: Ref<TextFieldHandle>;
  /** Shown under the field. */
  children: ReactNode;
}

export function SearchHeader({
  input,
  isSearching,
  fieldRef,
  children,
}: SearchHeaderProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { hasRail, isTablet } = useLayout();
  // A phone in landscape has no height to spare for a second row.
  const isInline = hasRail && !isTablet;
  const recentSearches = useRecentSearches();
  const { isLocked, runIfUnlocked } = usePremiumGate('filters');
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const filterCount = countActiveFilters(input.query.filters);

  const spinner = (
    <ActivityIndicator
      aria-label={t('search.searching')}
      color={colors.textSecondary}
      style={styles.spinner}
    />
  );
  const controls = (
    <View style={[styles.controls, isInline ? styles.inlineControls : styles.stackedControls]}>
      <SearchField
        ref={fieldRef}
        label={t('search.field')}
        value={input.text}
        onChangeText={input.changeText}
        onSubmitEditing={() => {
          input.submitText(input.text);
          recentSearches.add(input.text);
        }}
        {...(isSearching && { leading: spinner })}
        style={styles.field}
      />
      <IconButton
        icon={SlidersHorizontal}
        label={
          filterCount > 0
            ? t('search.filters.activeLabel', { count: filterCount })
            : t('search.filters.title')
        }
        variant={filterCount > 0 ? 'selected' : 'solid'}
        isLocked={isLocked}
        onPress={() => runIfUnlocked(() => setIsFilterSheetOpen(true))}
      />
    </View>
  );

  return (
    <View style={styles.header}>
      <ScreenHeader title={t('common.tabs.search')}>{isInline && controls}</ScreenHeader>
      {!isInline && controls}
      {children}
      {isFilterSheetOpen && (
        <SearchFilterSheet
          filters={input.query.filters}
          onApply={input.setFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 4 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  stackedControls: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  inlineControls: { flex: 1.6, maxWidth: 440 },
  field: { flex: 1 },
  spinner: { width: 18, height: 18 },
});
