import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { PremiumFeature } from '../../services/adSlot';

interface LockedFigureCardProps {
  feature: PremiumFeature;
  label: string;
}

/** Stands where a FigureCard would, with no figure, and opens the Paywall. */
export function LockedFigureCard({ feature, label }: LockedFigureCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={t('common.lockedLabel', { label })}
      onPress={() => navigation.navigate('Paywall', { feature })}
      style={styles.target}
    >
      <Card style={styles.card}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <View style={styles.lock}>
          <Icon glyph={Lock} size={20} color="accent" />
        </View>
        <Text variant="small" color="accent">
          {t('paywall.unlock')}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  card: { flexGrow: 1, gap: 2 },
  lock: { minHeight: 28, justifyContent: 'center' },
});
