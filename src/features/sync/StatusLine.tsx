import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';

interface StatusLineProps {
  icon: IconGlyph;
  color: ColorName;
  label: string;
  isCentered?: boolean;
}

export function StatusLine({ icon, color, label, isCentered }: StatusLineProps): ReactElement {
  return (
    <View style={[styles.line, isCentered && styles.centered]}>
      <View>
        <Icon glyph={icon} size={15} color={color} />
      </View>
      <Text variant="small" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  centered: { justifyContent: 'center' },
  label: { flexShrink: 1 },
});
