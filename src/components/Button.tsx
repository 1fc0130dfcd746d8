import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { useColors } from '../theme/ThemeProvider';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'accent',
  destructive: 'error',
} satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconGlyph;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For a label that is ambiguous out of context, such as "Add" in a list. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[variant], styles[size], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !isBusy && <Icon glyph={icon} color={color} />}
      <Text variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 8,
  },
  regular: { minHeight: 50, paddingHorizontal: 16, borderRadius: radii.button },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16, borderRadius: radii.field },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.elevated },
  plain: { backgroundColor: colors.transparent },
  destructive: { backgroundColor: colors.errorTint },
  label: { flexShrink: 1 },
}));
