import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../responsive/layout';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
  gap: number;
}

/** Two equal columns in a window wide enough for two panes, and one above the other elsewhere. */
export function Columns({ first, second, gap }: ColumnsProps): ReactElement {
  const { hasTwoPanes } = useLayout();
  const columnStyle = [{ gap }, hasTwoPanes && styles.column];
  return (
    <View style={[{ gap }, hasTwoPanes && styles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
