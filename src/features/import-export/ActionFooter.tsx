import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { GUTTER, MAX_CONTENT_WIDTH } from '../../theme/metrics';

/** Keeps a screen's main action in view under its scrolling content. */
export function ActionFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  footer: { alignItems: 'center', borderTopWidth: 1, borderColor: colors.border },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
}));
