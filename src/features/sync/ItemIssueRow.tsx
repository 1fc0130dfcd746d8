import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { OwnedItem } from '../../database/collectionItem';
import { CatalogCover } from '../covers/CatalogCover';

const COVER_WIDTH = 36;

/** The lists are not virtualized. Further rows appear as the first ones are resolved. */
export const MAX_ISSUE_ROW_COUNT = 50;

interface ItemIssueRowProps {
  item: OwnedItem;
  description: string;
  onPress: () => void;
}

export function ItemIssueRow({ item, description, onPress }: ItemIssueRowProps): ReactElement {
  const { title, coverUrl } = item.edition;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <CatalogCover
        title={title}
        imageUrl={coverUrl}
        personalCoverPath={item.personalCoverPath}
        width={COVER_WIDTH}
      />
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="textSecondary">
          {description}
        </Text>
      </View>
      <Icon glyph={ChevronRight} size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
});
