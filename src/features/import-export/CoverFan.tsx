import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Edition } from '../../api/types';
import { COVER_ASPECT_RATIO } from '../../theme/metrics';
import { CatalogCover } from '../covers/CatalogCover';

export type FanCover = Pick<Edition, 'title' | 'coverUrl'>;

/** From the front cover to the back ones: -1 leans left and 1 leans right. */
const SIDES = [0, -1, 1];
const SIDE_OFFSET_RATIO = 0.58;

export const FAN_COVER_COUNT = SIDES.length;

export function CoverFan({
  covers,
  coverWidth,
}: {
  covers: FanCover[];
  coverWidth: number;
}): ReactElement {
  const offset = coverWidth * SIDE_OFFSET_RATIO;
  const size = { width: coverWidth * 2.4, height: (coverWidth / COVER_ASPECT_RATIO) * 1.14 };
  return (
    <View aria-hidden style={size}>
      {SIDES.map((side, index) => {
        const cover = covers[index];
        if (cover === undefined) return null;
        const transform = [
          { translateX: side * offset },
          { translateY: Math.abs(side) * coverWidth * 0.1 },
          { rotate: `${side * 11}deg` },
        ];
        return (
          <View key={side} style={[styles.cover, { transform, zIndex: SIDES.length - index }]}>
            <CatalogCover title={cover.title} imageUrl={cover.coverUrl} width={coverWidth} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ cover: { position: 'absolute', alignSelf: 'center' } });
