import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/Chip';
import { countListedItems, NO_FILTERS } from '../../database/listing';
import { usePreference } from '../../state/hooks';
import { useLocalQuery } from '../../state/useLocalQuery';
import { usePremiumGate } from '../billing/usePremiumGate';
import { type FilterName, FilterSheet } from './FilterSheet';
import { hasActiveFilter, useAppliedFilters } from './useListing';

export function FilterChips({ totalCount }: { totalCount: number }): ReactElement {
  const { t } = useTranslation();
  const filters = useAppliedFilters();
  const [, setFilters] = usePreference('collectionFilters');
  const { isLocked, runIfUnlocked } = usePremiumGate('filters');
  const favoritesGate = usePremiumGate('favorites');
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);
  const favoriteFilters = { ...filters, favorite: true };
  const { data: favoriteCount } = useLocalQuery(
    ['favoriteCount', favoriteFilters],
    (database) => countListedItems(database, { filters: favoriteFilters, findText: '' }),
    { isEnabled: !isLocked, keepsPreviousData: true },
  );

  function renderMenuChip(name: FilterName, selectedLabel: string | null): ReactElement {
    return (
      <Chip
        label={selectedLabel ?? t(`collection.filters.${name}`)}
        isSelected={selectedLabel !== null}
        isLocked={isLocked}
        trailingIcon={isLocked ? undefined : ChevronDown}
        onPress={() => runIfUnlocked(() => setOpenFilter(name))}
      />
    );
  }

  const watchedLabel = t(
    filters.watched ? 'collection.filters.isWatched' : 'collection.filters.isUnwatched',
  );
  return (
    <>
      <ChipRow>
        <Chip
          label={t('collection.filters.all')}
          count={isLocked ? undefined : totalCount}
          isSelected={!hasActiveFilter(filters)}
          onPress={() => {
            if (hasActiveFilter(filters)) setFilters(NO_FILTERS);
          }}
        />
        {renderMenuChip('format', filters.format && t(`common.formats.${filters.format}`))}
        {renderMenuChip('genre', filters.genre && t(`common.genres.${filters.genre}`))}
        <Chip
          label={t('collection.filters.favorites')}
          count={isLocked ? undefined : favoriteCount}
          isSelected={filters.favorite}
          isLocked={isLocked}
          onPress={() =>
            favoritesGate.runIfUnlocked(() =>
              setFilters({ ...filters, favorite: !filters.favorite }),
            )
          }
        />
        {renderMenuChip('watched', filters.watched === null ? null : watchedLabel)}
      </ChipRow>
      {openFilter && (
        <FilterSheet
          name={openFilter}
          filters={filters}
          onChange={setFilters}
          onClose={() => setOpenFilter(null)}
        />
      )}
    </>
  );
}
