import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ColorName, withOpacity } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  /** `translucent` is for use over a backdrop or the camera. */
  variant?: 'solid' | 'translucent' | 'selected' | 'plain';
  color?: ColorName;
  isFilled?: boolean;
  isLocked?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'solid',
  color,
  isFilled,
  isLocked,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={isLocked ? t('common.lockedLabel', { label }) : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon
        glyph={icon}
        color={color ?? (variant === 'selected' ? 'accent' : 'text')}
        isFilled={isFilled}
      />
      {isLocked && (
        <View style={styles.lock}>
          <Icon glyph={Lock} size={11} color="textSecondary" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  solid: { backgroundColor: colors.elevated },
  translucent: { backgroundColor: withOpacity(colors.background, 0.66) },
  selected: { backgroundColor: colors.accentTint },
  plain: { backgroundColor: colors.transparent },
  lock: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
}));
