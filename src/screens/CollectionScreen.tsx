import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Panes } from '../components/Panes';
import { Screen } from '../components/Screen';
import { AdBanner } from '../features/ads/AdBanner';
import { CollectionBrowser } from '../features/collection/CollectionBrowser';
import { useFind } from '../features/collection/useFind';
import { useListedItem, useListingQuery } from '../features/collection/useListing';
import { useItem } from '../features/collection/useItem';
import { EditionDetail } from '../features/edition-detail/EditionDetail';
import { useEditItemSheet } from '../features/edition-detail/useEditItemSheet';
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
  const { data: openedItem, isPlaceholderData } = useItem(openedItemId);
  const firstItem = useListedItem(query, 0);
  const [findTextAtOpen, setFindTextAtOpen] = useState('');
  const selectedItem = openedItem ?? firstItem;
  const paneItem = hasTwoPanes ? selectedItem : undefined;
  const editSheet = useEditItemSheet(selectedItem);
  // The pane keeps its item when an edit or a sync moves another one to the first position.
  const isOpenedItemGone = openedItem === null && !isPlaceholderData;
  // A new find shows its first match, until the user opens or edits an item.
  const isNewFind = find.text !== '' && find.text !== findTextAtOpen && !editSheet.element;
  const showsFirstItem = hasTwoPanes && (isOpenedItemGone || isNewFind);
  if (showsFirstItem && firstItem && firstItem.id !== openedItemId) setOpenedItemId(firstItem.id);

  function openItem(itemId: string): void {
    Keyboard.dismiss();
    setOpenedItemId(itemId);
    setFindTextAtOpen(find.text);
    if (!hasTwoPanes) navigation.navigate('EditionDetail', { itemId });
  }

  return (
    <Panes
      detail={
        paneItem && <EditionDetail key={paneItem.id} item={paneItem} onEdit={editSheet.open} />
      }
    >
      <Screen>
        <CollectionBrowser
          query={query}
          find={find}
          selectedItemId={paneItem?.id ?? null}
          onOpenItem={openItem}
        />
        <AdBanner placement="collection" />
      </Screen>
      {editSheet.element}
    </Panes>
  );
}
