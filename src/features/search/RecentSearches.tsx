import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useRecentSearches } from './useRecentSearches';

export function RecentSearches({
  onSelect,
}: {
  onSelect: (text: string) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { texts, remove, clear } = useRecentSearches();
  if (texts.length === 0) return null;
  return (
    <View style={styles.list}>
      <View style={styles.row}>
        <Text role="heading" variant="caption" color="textSecondary" style={styles.label}>
          {t('search.recent')}
        </Text>
        <Touchable aria-label={t('search.clearRecentLabel')} onPress={clear} style={styles.clear}>
          <Text variant="control" color="accent">
            {t('search.clearRecent')}
          </Text>
        </Touchable>
      </View>
      {texts.map((text) => (
        <View key={text} style={styles.row}>
          <Touchable onPress={() => onSelect(text)} style={styles.search}>
            <Icon glyph={Clock} size={18} color="textSecondary" />
            <Text numberOfLines={1} style={styles.label}>
              {text}
            </Text>
          </Touchable>
          <IconButton
            icon={X}
            label={t('search.removeRecent', { text })}
            variant="plain"
            color="textSecondary"
            onPress={() => remove(text)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -8 },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  clear: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 8 },
  search: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
});
