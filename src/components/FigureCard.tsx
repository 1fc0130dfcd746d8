import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '../responsive/layout';
import { Card } from './Card';
import { Text } from './Text';

/** A longer figure would wrap in half of a small phone's width. */
const MAX_LARGE_VALUE_LENGTH = 10;

interface FigureCardProps {
  label: string;
  /** Null when there is no figure, in which case `note` says why. */
  value: string | null;
  note?: string;
}

/** One figure under its caption. Cards in a row share its width equally. */
export function FigureCard({ label, value, note }: FigureCardProps): ReactElement {
  return (
    <View style={styles.column}>
      <Card style={styles.card}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text
          aria-hidden={value === null}
          variant={(value ?? '').length > MAX_LARGE_VALUE_LENGTH ? 'heading' : 'title'}
          color={value === null ? 'textSecondary' : 'text'}
        >
          {value ?? '–'}
        </Text>
        {note !== undefined && (
          <Text variant="small" color="textSecondary">
            {note}
          </Text>
        )}
      </Card>
    </View>
  );
}

export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useIsTextLarge() ? styles.stack : styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: 10 },
  stack: { gap: 10 },
  column: { flex: 1 },
  card: { flexGrow: 1, gap: 2 },
});
