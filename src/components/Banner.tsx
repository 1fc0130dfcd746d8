import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, withOpacity } from '../theme/colors';
import { radii } from '../theme/metrics';
import { useColors } from '../theme/ThemeProvider';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

const TONE_COLORS = {
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  accent: { foreground: 'accent', background: 'accentTint' },
  neutral: { foreground: 'text', background: 'elevated' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type BannerTone = keyof typeof TONE_COLORS;

interface BannerProps {
  tone: BannerTone;
  icon: IconGlyph;
  title: string;
  message?: string;
  /** Shown under the message. */
  children?: ReactNode;
}

export function Banner({ tone, icon, title, message, children }: BannerProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  const borderColor = tone === 'neutral' ? colors.border : withOpacity(colors[foreground], 0.45);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { borderColor, backgroundColor: colors[background] }]}
    >
      <Icon glyph={icon} size={24} color={foreground} />
      <View style={styles.content}>
        <Text variant="heading" color={foreground}>
          {title}
        </Text>
        {message !== undefined && <Text variant="small">{message}</Text>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 11,
    paddingVertical: 12,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  content: { flex: 1, gap: 1 },
});
