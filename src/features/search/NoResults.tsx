import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { countActiveFilters, NO_SEARCH_FILTERS } from '../../state/searchFilters';
import { useOpenManualEntry } from '../title-detail/useOpenManualEntry';
import type { SearchInput, SearchQuery } from './useSearchInput';

/** As many digits as a barcode has, which the search reaches only with a wrong check digit. */
const BARCODE_PATTERN = /^(\d[\s-]*){12,13}$/;

interface NoResultsProps {
  /** The query that found nothing. */
  query: SearchQuery;
  input: SearchInput;
  carriedBarcode?: string;
}

export function NoResults({ query, input, carriedBarcode }: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  const openManualEntry = useOpenManualEntry();
  const hasFilters = countActiveFilters(query.filters) > 0;
  const isInvalidBarcode = BARCODE_PATTERN.test(query.text);
  const isNarrowed = !isInvalidBarcode && (query.genre !== null || hasFilters);

  function getMessage(): string {
    if (isInvalidBarcode) return t('search.barcode.invalidMessage');
    if (isNarrowed) return t('search.noResults.narrowedMessage');
    return t('search.noResults.message', { text: query.text });
  }

  function widenSearch(): void {
    input.setGenre(null);
    // Without Premium the query has no filter, and the stored ones must stay.
    if (hasFilters) input.setFilters(NO_SEARCH_FILTERS);
  }

  return (
    <EmptyState
      icon={SearchX}
      title={t(isInvalidBarcode ? 'search.barcode.invalidTitle' : 'search.noResults.title')}
      message={getMessage()}
    >
      {isNarrowed && <Button label={t('search.noResults.widen')} onPress={widenSearch} />}
      <Button
        label={t('search.addManually')}
        icon={Plus}
        variant={isNarrowed ? 'secondary' : 'primary'}
        onPress={() =>
          openManualEntry({
            title: isInvalidBarcode ? undefined : query.text,
            barcode: carriedBarcode,
          })
        }
      />
    </EmptyState>
  );
}
