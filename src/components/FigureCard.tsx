import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

interface FigureCardProps {
  label: string;
  /** Null when there is no figure, in which case `note` says why. */
  value: string | null;
  note?: string;
}

/** One figure under its caption. Cards in a row share its width equally. */
export function FigureCard({ label, value, note }: FigureCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text
        aria-hidden={value === null}
        variant="title"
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
  );
}

const styles = StyleSheet.create({ card: { flex: 1, gap: 2 } });
