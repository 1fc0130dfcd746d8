import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TitleSummary } from '../../api/types';
import { Text } from '../../components/Text';
import { joinDetails } from '../../lib/text';
import { CatalogCover } from '../covers/CatalogCover';

const POSTER_WIDTH = 32;

interface TitleRowProps {
  title: Omit<TitleSummary, 'id'>;
  accessory: ReactNode;
}

export function TitleRow({ title, accessory }: TitleRowProps): ReactElement {
  const { t } = useTranslation();
  const originalTitle = title.originalTitle !== title.title && title.originalTitle;
  return (
    <View style={styles.row}>
      <CatalogCover title={title.title} imageUrl={title.posterUrl} width={POSTER_WIDTH} />
      <View style={styles.text}>
        <Text variant="control" numberOfLines={2}>
          {title.title}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          {joinDetails([t(`common.mediaTypes.${title.mediaType}`), title.year, originalTitle])}
        </Text>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
