import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { GUTTER, MIN_TOUCH_SIZE, radii } from '../theme/metrics';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isLocked?: boolean;
  count?: number;
  leadingIcon?: IconGlyph;
  trailingIcon?: IconGlyph;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isLocked,
  count,
  leadingIcon,
  trailingIcon,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const iconColor = isSelected ? 'accent' : 'textSecondary';
  const firstIcon = isLocked ? Lock : leadingIcon;
  const spokenLabel = count === undefined ? label : `${label}, ${count}`;
  const selectionLabel = isSelected
    ? t('common.selectedLabel', { label: spokenLabel })
    : spokenLabel;
  return (
    <Touchable
      aria-label={isLocked ? t('common.lockedLabel', { label }) : selectionLabel}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {firstIcon && <Icon glyph={firstIcon} size={14} color={iconColor} />}
        <Text
          variant="control"
          color={isSelected ? 'accent' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="small" color="textSecondary">
            {count}
          </Text>
        )}
        {trailingIcon && <Icon glyph={trailingIcon} size={14} color={iconColor} />}
      </View>
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: 8, paddingHorizontal: GUTTER },
}));
