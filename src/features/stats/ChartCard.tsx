import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';

export function ChartCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <Section title={title}>{children}</Section>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
