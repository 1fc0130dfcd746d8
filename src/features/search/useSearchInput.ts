import { useCallback, useEffect, useState } from 'react';

import { type Genre, normalizeBarcode } from '../../lib/domain';
import { usePreference } from '../../state/hooks';
import {
  countActiveFilters,
  NO_SEARCH_FILTERS,
  type SearchFilters,
} from '../../state/searchFilters';
import { useIsPremium } from '../billing/usePremiumGate';

const DEBOUNCE_DELAY_MS = 250;

export interface SearchQuery {
  text: string;
  genre: Genre | null;
  filters: SearchFilters;
}

export interface SearchInput {
  /** What the field holds. `query.text` follows it after a pause in typing. */
  text: string;
  query: SearchQuery;
  /** `query.text` in its stored form, when it is a valid barcode. */
  typedBarcode: string | null;
  /** False in the start state. */
  isActive: boolean;
  changeText: (text: string) => void;
  /** Fills the field and searches with no delay. */
  submitText: (text: string) => void;
  /** Like `submitText`, and also clears the genre. */
  restart: (text: string) => void;
  setGenre: (genre: Genre | null) => void;
  setFilters: (filters: SearchFilters) => void;
}

export function useSearchInput(): SearchInput {
  const [text, setText] = useState('');
  const [queryText, setQueryText] = useState('');
  const [genre, setGenre] = useState<Genre | null>(null);
  const [storedFilters, storeFilters] = usePreference('searchFilters');
  // Without Premium the stored filters are kept, but not applied.
  const filters = useIsPremium() ? storedFilters : NO_SEARCH_FILTERS;
  // Filters left from an earlier launch narrow a search, but do not replace the start state.
  const [hasChangedFilters, setHasChangedFilters] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setQueryText(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const submitText = useCallback((newText: string): void => {
    setText(newText);
    setQueryText(newText.trim());
  }, []);

  const restart = useCallback(
    (newText: string): void => {
      submitText(newText);
      setGenre(null);
      setHasChangedFilters(false);
    },
    [submitText],
  );

  const isBrowsingByFilters = hasChangedFilters && countActiveFilters(filters) > 0;
  return {
    text,
    query: { text: queryText, genre, filters },
    typedBarcode: normalizeBarcode(queryText),
    isActive: queryText !== '' || genre !== null || isBrowsingByFilters,
    changeText: (newText) => (newText === '' ? submitText('') : setText(newText)),
    submitText,
    restart,
    setGenre,
    setFilters: (newFilters) => {
      storeFilters(newFilters);
      setHasChangedFilters(true);
    },
  };
}
