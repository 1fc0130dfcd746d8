import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Option, OptionList } from '../../components/OptionList';
import { Sheet } from '../../components/Sheet';
import { countFilterMatches, type FilterCounts, type ListingFilters } from '../../database/listing';
import { useFormatters } from '../../i18n/useFormatters';
import { FORMATS, GENRES } from '../../lib/domain';
import { useLocalQuery } from '../../state/useLocalQuery';

export type FilterName = 'format' | 'genre' | 'watched';

interface FilterSheetProps {
  name: FilterName;
  filters: ListingFilters;
  onChange: (filters: ListingFilters) => void;
  onClose: () => void;
}

/** The values of one filter, each with the number of items that it would show. */
export function FilterSheet({
  name,
  filters,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const otherFilters = { ...filters, [name]: null };
  const { data: counts } = useLocalQuery(['filterCounts', otherFilters], (database) =>
    countFilterMatches(database, { filters: otherFilters, findText: '' }),
  );
  if (counts === undefined) return null;

  const buildOption = <Value,>(
    value: Value,
    label: string,
    countName: keyof FilterCounts,
  ): Option<Value> => ({ value, label, detail: formatNumber(counts[countName]) });
  const presentGenres = GENRES.filter((genre) => counts[genre] > 0 || genre === filters.genre).sort(
    (first, second) => counts[second] - counts[first],
  );
  const optionsByName: Record<FilterName, Option<ListingFilters[FilterName]>[]> = {
    format: FORMATS.map((format) => buildOption(format, t(`common.formats.${format}`), format)),
    genre: presentGenres.map((genre) => buildOption(genre, t(`common.genres.${genre}`), genre)),
    watched: [
      buildOption(true, t('collection.filters.isWatched'), 'watched'),
      buildOption(false, t('collection.filters.isUnwatched'), 'unwatched'),
    ],
  };
  const title = t(`collection.filters.${name}`);
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList
        label={title}
        options={[{ value: null, label: t('collection.filters.all') }, ...optionsByName[name]]}
        value={filters[name]}
        onChange={(value) => {
          onChange({ ...filters, [name]: value });
          onClose();
        }}
      />
    </Sheet>
  );
}
