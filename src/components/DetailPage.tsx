import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { GUTTER, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE } from '../theme/metrics';
import { CoverBackdrop } from './CoverBackdrop';
import { IconButton } from './IconButton';

const BAR_HEIGHT = MIN_TOUCH_SIZE + 16;
const BACKDROP_HEIGHT = 400;
const BAR_FADE_DISTANCE = 60;

interface DetailPageProps {
  /** Null while the page loads, when it has no backdrop. */
  title: string | null;
  coverUri: string | null;
  onBack?: () => void;
  /** Icon buttons at the end of the top bar. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A scrolling page over its cover's colors, under a bar that turns opaque as the page moves. */
export function DetailPage({
  title,
  coverUri,
  onBack,
  actions,
  children,
}: DetailPageProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const barOpacity = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, BAR_FADE_DISTANCE], [0, 1], 'clamp'),
  }));
  // The backdrop leaves with the top of the page, so that small text never lies over it.
  const backdropPosition = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.max(0, scrollOffset.get()) }],
  }));
  const sideInsets = { paddingLeft: insets.left + GUTTER, paddingRight: insets.right + GUTTER };

  return (
    <View style={styles.page}>
      {title !== null && (
        <Animated.View style={backdropPosition}>
          <CoverBackdrop title={title} uri={coverUri} height={insets.top + BACKDROP_HEIGHT} />
        </Animated.View>
      )}
      <View
        style={[
          styles.bar,
          sideInsets,
          { height: insets.top + BAR_HEIGHT, paddingTop: insets.top },
        ]}
      >
        <Animated.View style={[styles.barBackground, barOpacity]} />
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            variant="translucent"
            onPress={onBack}
          />
        )}
        <View style={styles.actions}>{actions}</View>
      </View>
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={[
          sideInsets,
          { paddingTop: insets.top + BAR_HEIGHT, paddingBottom: insets.bottom + 24 },
        ]}
      >
        <View style={styles.column}>{children}</View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  barBackground: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: 8 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', gap: 12 },
}));
