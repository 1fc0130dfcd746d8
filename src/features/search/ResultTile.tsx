import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverTile, SelectionOutline } from '../../components/CoverTile';
import { Text } from '../../components/Text';
import { joinDetails } from '../../lib/text';
import { overlayColors, palettes } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { CatalogCover } from '../covers/CatalogCover';
import { isOwned } from '../ownership/getOwnershipStatus';
import { useResultOwnership } from './useResultOwnership';
import type { SearchResult } from './useTitleSearch';

const MARK_SIZE = 24;

interface ResultTileProps {
  result: SearchResult;
  width: number;
  /** True for the title that the detail pane shows. */
  isSelected: boolean;
  onOpen: (titleId: string) => void;
}

export function ResultTile({ result, width, isSelected, onOpen }: ResultTileProps): ReactElement {
  const { t } = useTranslation();
  const { title } = result;
  const ownership = useResultOwnership(result);
  const hasTick = ownership !== undefined && isOwned(ownership);
  const isPossiblyOwned = ownership?.status === 'possible_match';
  const seriesLabel = title.mediaType === 'tv' && t('common.mediaTypes.tv');

  const spokenDetails = [
    title.title,
    title.year,
    seriesLabel,
    hasTick && t('search.owned'),
    isPossiblyOwned && t('ownership.possible_match'),
  ];
  // The line has room for the year and one word.
  const details =
    hasTick || isPossiblyOwned ? (
      <>
        {title.year !== null && `${title.year} · `}
        <Text variant="mono" color={hasTick ? 'success' : 'warning'}>
          {t(hasTick ? 'search.owned' : 'search.possiblyOwned')}
        </Text>
      </>
    ) : (
      joinDetails([title.year, seriesLabel])
    );

  return (
    <CoverTile
      width={width}
      title={title.title}
      details={details}
      accessibilityLabel={spokenDetails.filter(Boolean).join(', ')}
      onPress={() => onOpen(title.id)}
      cover={
        <CatalogCover title={title.title} imageUrl={title.posterUrl} width={width}>
          {hasTick && (
            <View style={[styles.mark, styles.ownedMark]}>
              <Check aria-hidden size={14} strokeWidth={3} color={palettes.dark.background} />
            </View>
          )}
          {isPossiblyOwned && (
            <View style={[styles.mark, styles.possibleMark]}>
              <Text variant="smallStrong" allowFontScaling={false} style={styles.questionMark}>
                ?
              </Text>
            </View>
          )}
          {isSelected && <SelectionOutline />}
        </CatalogCover>
      }
    />
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: overlayColors.fill,
  },
  ownedMark: { backgroundColor: palettes.dark.success },
  possibleMark: { backgroundColor: palettes.dark.warning },
  questionMark: { color: palettes.dark.background },
});
