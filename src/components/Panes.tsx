import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';

const DETAIL_PANE_WIDTH = 360;

interface PanesProps {
  /** The second pane. Without it, `children` take the whole width. */
  detail: ReactNode;
  children: ReactNode;
}

export function Panes({ detail, children }: PanesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      {children}
      {detail ? <View style={styles.detailPane}>{detail}</View> : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  detailPane: { width: DETAIL_PANE_WIDTH, borderLeftWidth: 1, borderColor: colors.border },
}));
