import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AlertText } from './AlertText';
import { Text } from './Text';

interface FormFieldProps {
  label: string;
  error?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ComponentRef<typeof View>>;
}

/** A visible label above a control, and its error below. */
export function FormField({ label, error, children, style, ref }: FormFieldProps): ReactElement {
  return (
    <View ref={ref} style={[styles.field, style]}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {error !== undefined && <AlertText>{error}</AlertText>}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
