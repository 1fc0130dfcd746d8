import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: IconGlyph;
  /** Replaces the chevron, for example with a Toggle. */
  accessory?: ReactNode;
  onPress?: () => void;
  isLocked?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  accessory,
  onPress,
  isLocked,
  isDestructive,
}: ListRowProps): ReactElement {
  const { t } = useTranslation();
  const content = (
    <>
      {icon && <Icon glyph={icon} color={isDestructive ? 'error' : 'textSecondary'} />}
      <View style={styles.labels}>
        <Text color={isDestructive ? 'error' : 'text'}>{label}</Text>
        {description !== undefined && (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="small" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {accessory ??
        (onPress && (
          <Icon glyph={isLocked ? Lock : ChevronRight} size={16} color="textSecondary" />
        ))}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={isLocked ? t('common.lockedLabel', { label }) : undefined}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  labels: { flex: 1 },
  value: { maxWidth: '50%' },
});
