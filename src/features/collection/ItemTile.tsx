import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverTile, CoverTileSkeleton, SelectionOutline } from '../../components/CoverTile';
import { FormatBadge } from '../../components/FormatBadge';
import type { ListingQuery } from '../../database/listing';
import { joinDetails } from '../../lib/text';
import { overlayColors, palettes } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { useIsPremium } from '../billing/usePremiumGate';
import { CatalogCover } from '../covers/CatalogCover';
import { useListedItem } from './useListing';

interface ItemTileProps {
  query: ListingQuery;
  index: number;
  width: number;
  /** The item that the detail pane shows. */
  selectedItemId: string | null;
  onOpen: (itemId: string) => void;
}

export function ItemTile({
  query,
  index,
  width,
  selectedItemId,
  onOpen,
}: ItemTileProps): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const item = useListedItem(query, index);
  if (item === undefined) return <CoverTileSkeleton width={width} />;

  const { edition, quantity } = item;
  const isFavorite = isPremium && item.favorite;
  const spokenDetails = [
    edition.title,
    t(`common.formats.${edition.format}`),
    edition.year,
    t('collection.ownedCount', { quantity }),
    isFavorite && t('collection.favorite'),
  ];
  return (
    <CoverTile
      width={width}
      title={edition.title}
      details={joinDetails([edition.year, `×${quantity}`])}
      accessibilityLabel={spokenDetails.filter(Boolean).join(', ')}
      onPress={() => onOpen(item.id)}
      cover={
        <CatalogCover
          title={edition.title}
          imageUrl={edition.coverUrl}
          personalCoverPath={item.personalCoverPath}
          width={width}
        >
          <View style={styles.badges}>
            <FormatBadge format={edition.format} />
            {isFavorite && (
              <View style={styles.star}>
                <Star
                  aria-hidden
                  size={11}
                  color={palettes.dark.favorite}
                  fill={palettes.dark.favorite}
                />
              </View>
            )}
          </View>
          {item.id === selectedItemId && <SelectionOutline />}
        </CatalogCover>
      }
    />
  );
}

const styles = StyleSheet.create({
  badges: {
    position: 'absolute',
    top: 6,
    left: 6,
    right: 6,
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
  },
  star: { padding: 4, borderRadius: radii.pill, backgroundColor: overlayColors.fill },
});
