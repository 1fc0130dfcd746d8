import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import { Panes } from '../components/Panes';
import { Screen } from '../components/Screen';
import { AdBanner } from '../features/ads/AdBanner';
import { CollectionBrowser } from '../features/collection/CollectionBrowser';
import { useFind } from '../features/collection/useFind';
import { useListedItem, useListingQuery } from '../features/collection/useListing';
import { useItem } from '../features/collection/useItem';
import { EditionDetail } from '../features/edition-detail/EditionDetail';
import type { CollectionRoutes } from '../navigation/routes';
import { useLayout } from '../responsive/layout';

export function CollectionScreen({
  navigation,
  route,
}: NativeStackScreenProps<CollectionRoutes, 'Collection'>): ReactElement {
  const { hasTwoPanes } = useLayout();
  const find = useFind(route.params?.findRequestedAt);
  const query = useListingQuery(find.text);
  const [openedItemId, setOpenedItemId] = useState<string | null>(null);
  const openedItem = useItem(openedItemId).data;
  const firstItem = useListedItem(query, 0);
  const paneItem = hasTwoPanes ? (openedItem ?? firstItem) : undefined;
  // The pane keeps its item when an edit or a sync moves another one to the first position.
  if (paneItem && openedItemId === null) setOpenedItemId(paneItem.id);

  function openItem(itemId: string): void {
    setOpenedItemId(itemId);
    if (!hasTwoPanes) navigation.navigate('EditionDetail', { itemId });
  }

  return (
    <Panes detail={paneItem && <EditionDetail key={paneItem.id} item={paneItem} />}>
      <Screen>
        <CollectionBrowser
          query={query}
          find={find}
          selectedItemId={paneItem?.id ?? null}
          onOpenItem={openItem}
        />
        <AdBanner placement="collection" />
      </Screen>
    </Panes>
  );
}
