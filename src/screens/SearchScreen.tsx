import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { Panes } from '../components/Panes';
import { Screen } from '../components/Screen';
import { AdBanner } from '../features/ads/AdBanner';
import { SearchBrowser } from '../features/search/SearchBrowser';
import { useBarcodeParam } from '../features/search/useBarcodeParam';
import { useRecentSearches } from '../features/search/useRecentSearches';
import { useSearchInput } from '../features/search/useSearchInput';
import { type TitleSearch, useTitleSearch } from '../features/search/useTitleSearch';
import { TitleDetail } from '../features/title-detail/TitleDetail';
import { TitleDetailSkeleton } from '../features/title-detail/TitleDetailSkeleton';
import { useAddEditionSheet } from '../features/title-detail/useAddEditionSheet';
import type { SearchRoutes } from '../navigation/routes';
import { useLayout } from '../responsive/layout';

/** The pane shows the opened title while it is among the results, and otherwise the first one. */
function getPaneTitleId(search: TitleSearch, openedTitleId: string | null): string | null {
  if (search.status !== 'loaded') return null;
  const opened = search.results.find(({ title }) => title.id === openedTitleId);
  return (opened ?? search.results[0])?.title.id ?? null;
}

export function SearchScreen({
  navigation,
  route,
}: NativeStackScreenProps<SearchRoutes, 'Search'>): ReactElement {
  const { hasTwoPanes } = useLayout();
  const input = useSearchInput();
  const search = useTitleSearch(input.query, input.isActive && input.typedBarcode === null);
  const carried = useBarcodeParam(navigation, route.params?.barcode);
  const recentSearches = useRecentSearches();
  const addSheet = useAddEditionSheet();
  const [openedTitleId, setOpenedTitleId] = useState<string | null>(null);
  const paneTitleId = hasTwoPanes ? getPaneTitleId(search, openedTitleId) : null;

  const requestedText = route.params?.text;
  const { restart } = input;
  useEffect(() => {
    if (requestedText === undefined) return;
    restart(requestedText);
    // Cleared, so that the same text can be requested again.
    navigation.setParams({ text: undefined });
  }, [requestedText, restart, navigation]);

  function openTitle(titleId: string): void {
    Keyboard.dismiss();
    if (search.status === 'loaded') recentSearches.add(search.correctedText ?? search.query.text);
    setOpenedTitleId(titleId);
    if (!hasTwoPanes) navigation.navigate('TitleDetail', { titleId, barcode: carried.barcode });
  }

  function renderPane(): ReactElement | null {
    if (hasTwoPanes && search.status === 'loading') return <TitleDetailSkeleton />;
    if (paneTitleId === null) return null;
    return (
      <TitleDetail titleId={paneTitleId} barcode={carried.barcode} onAddEdition={addSheet.open} />
    );
  }

  return (
    <Panes detail={renderPane()}>
      <Screen>
        <SearchBrowser
          input={input}
          search={search}
          carried={carried}
          selectedTitleId={paneTitleId}
          onOpenTitle={openTitle}
          onAddEdition={addSheet.open}
        />
        <AdBanner placement="search" />
      </Screen>
      {addSheet.element}
    </Panes>
  );
}
