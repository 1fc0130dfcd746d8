import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '../components/Screen';
import { AdBanner } from '../features/ads/AdBanner';
import { CollectionBrowser } from '../features/collection/CollectionBrowser';
import { useFind } from '../features/collection/useFind';
import { useListedItem, useListingQuery } from '../features/collection/useListing';
import { useItem } from '../features/collection/useItem';
import { EditionDetail } from '../features/edition-detail/EditionDetail';
import type { CollectionRoutes } from '../navigation/routes';
import { useLayout } from '../responsive/layout';
import { createStyles } from '../theme/createStyles';

const DETAIL_PANE_WIDTH = 360;

export function CollectionScreen({
  navigation,
  route,
}: NativeStackScreenProps<CollectionRoutes, 'Collection'>): ReactElement {
  const styles = useStyles();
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
    <View style={styles.panes}>
      <Screen>
        <CollectionBrowser
          query={query}
          find={find}
          selectedItemId={paneItem?.id ?? null}
          onOpenItem={openItem}
        />
        <AdBanner placement="collection" />
      </Screen>
      {paneItem && (
        <View style={styles.detailPane}>
          <EditionDetail key={paneItem.id} item={paneItem} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  detailPane: { width: DETAIL_PANE_WIDTH, borderLeftWidth: 1, borderColor: colors.border },
}));
