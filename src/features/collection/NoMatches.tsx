import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NO_FILTERS } from '../../database/listing';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePreference } from '../../state/hooks';

export function NoMatches({ findText }: { findText: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [, setFilters] = usePreference('collectionFilters');
  const text = findText.trim();

  if (text === '') {
    return (
      <EmptyState
        icon={ListFilter}
        title={t('collection.noFilterMatch.title')}
        message={t('collection.noFilterMatch.message')}
      >
        <Button
          label={t('collection.noFilterMatch.clear')}
          onPress={() => setFilters(NO_FILTERS)}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('collection.noFindMatch.title')}
      message={t('collection.noFindMatch.message', { text })}
    >
      <Button
        label={t('collection.noFindMatch.searchCatalog')}
        variant="secondary"
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'SearchTab',
            params: { screen: 'Search', params: { text }, pop: true },
          })
        }
      />
    </EmptyState>
  );
}
