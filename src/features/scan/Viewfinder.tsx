import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { radii } from '../../theme/metrics';
import { useColors } from '../../theme/ThemeProvider';

const FRAME_ASPECT_RATIO = 1.85;
const MAX_FRAME_WIDTH = 520;
const MAX_FRAME_HEIGHT_SHARE = 0.3;
/** Reaches every edge of the largest tablet, so that all but the frame is dimmed. */
const DIM_SPREAD = 1600;

interface ViewfinderProps {
  color: ColorName;
  showsHint: boolean;
}

/** The frame takes the color of the answer, where the user is already looking. */
export function Viewfinder({ color, showsHint }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const maxWidth = Math.min(height * MAX_FRAME_HEIGHT_SHARE * FRAME_ASPECT_RATIO, MAX_FRAME_WIDTH);
  return (
    <View style={styles.area}>
      <View style={styles.spaceAbove} />
      <View style={[styles.frame, { maxWidth, borderColor: colors[color] }]} />
      <View style={styles.spaceBelow}>
        {showsHint && (
          <>
            <Text variant="bodyStrong" align="center">
              {t('scan.hint')}
            </Text>
            <Text variant="small" align="center">
              {t('scan.hintDetail')}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  area: { flex: 1, alignItems: 'center', paddingHorizontal: 40, pointerEvents: 'none' },
  spaceAbove: { flexGrow: 1, flexBasis: 0 },
  frame: {
    width: '100%',
    aspectRatio: FRAME_ASPECT_RATIO,
    borderRadius: radii.sheet,
    borderWidth: 3,
    boxShadow: `0 0 0 ${DIM_SPREAD}px ${colors.scrim}`,
  },
  spaceBelow: { flexGrow: 4, flexBasis: 60, paddingTop: 16, overflow: 'hidden' },
}));
