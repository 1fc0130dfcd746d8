import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { GUTTER, MAX_CONTENT_WIDTH, SECTION_GAP } from '../theme/metrics';
import { FieldScrollView, type FieldScrollViewProps } from './FieldScrollView';

/** The root of a screen. Inside the tabs, the insets leave out the edge that the tab bar covers. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      {children}
    </View>
  );
}

interface ScreenScrollViewProps extends FieldScrollViewProps {
  isFullWidth?: boolean;
}

/** A scrolling column with the gutter, centered on a wide window unless `isFullWidth` is set. */
export function ScreenScrollView({
  isFullWidth,
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps): ReactElement {
  const styles = useStyles();
  return (
    <FieldScrollView
      {...props}
      contentContainerStyle={[
        styles.column,
        !isFullWidth && styles.centered,
        contentContainerStyle,
      ]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    gap: SECTION_GAP,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: 24,
  },
  centered: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
}));
