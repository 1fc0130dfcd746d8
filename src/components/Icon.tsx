import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/ThemeProvider';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
  glyph: Glyph,
  size = 20,
  color = 'text',
  isFilled,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <Glyph aria-hidden size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
  );
}
