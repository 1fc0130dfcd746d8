import type { TFunction } from 'i18next';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/Chip';
import { countActiveFilters, type SearchFilters } from '../../state/searchFilters';
import type { SearchInput } from './useSearchInput';
import { useSortedGenres } from './useSortedGenres';

function formatYearRange({ yearFrom, yearTo }: SearchFilters, t: TFunction): string | null {
  if (yearFrom === null)
    return yearTo === null ? null : t('search.filters.until', { year: yearTo });
  if (yearTo === null) return t('search.filters.since', { year: yearFrom });
  return yearFrom === yearTo ? String(yearFrom) : `${yearFrom}–${yearTo}`;
}

/** What narrows the search comes first, and one tap removes it. The other genres follow. */
export function SearchChips({ input }: { input: SearchInput }): ReactElement | null {
  const { t } = useTranslation();
  const genres = useSortedGenres();
  const { genre: selectedGenre, filters } = input.query;
  // In the start state, the tiles are the genre picker.
  const otherGenres = input.isActive ? genres.filter(({ genre }) => genre !== selectedGenre) : [];
  if (!input.isActive && countActiveFilters(filters) === 0) return null;

  function renderSelectedChip(label: string | null, onRemove: () => void): ReactElement | null {
    if (label === null) return null;
    return <Chip label={label} isSelected trailingIcon={X} onPress={onRemove} />;
  }

  return (
    // A new key scrolls the row back to its start, where the selected genre now is.
    <ChipRow key={selectedGenre}>
      {renderSelectedChip(selectedGenre && t(`common.genres.${selectedGenre}`), () =>
        input.setGenre(null),
      )}
      {renderSelectedChip(filters.format && t(`common.formats.${filters.format}`), () =>
        input.setFilters({ ...filters, format: null }),
      )}
      {renderSelectedChip(filters.mediaType && t(`common.mediaTypes.${filters.mediaType}`), () =>
        input.setFilters({ ...filters, mediaType: null }),
      )}
      {renderSelectedChip(formatYearRange(filters, t), () =>
        input.setFilters({ ...filters, yearFrom: null, yearTo: null }),
      )}
      {otherGenres.map(({ genre, label }) => (
        <Chip key={genre} label={label} onPress={() => input.setGenre(genre)} />
      ))}
    </ChipRow>
  );
}
