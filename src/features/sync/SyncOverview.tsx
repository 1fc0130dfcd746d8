import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsOnline } from '../../state/hooks';
import { withOpacity } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { radii } from '../../theme/metrics';
import { useColors } from '../../theme/ThemeProvider';
import { useSyncEngine, useSyncStatus } from './SyncProvider';
import { useAccountSummary } from './useAccountSummary';
import { useRelativeTime } from './useRelativeTime';
import { useSyncSummary } from './useSyncSummary';

export function SyncOverview(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const isOnline = useIsOnline();
  const { isSyncing } = useSyncStatus();
  const { icon, color, label, explanation } = useSyncSummary();
  return (
    <Card style={styles.card}>
      <View style={[styles.badge, { backgroundColor: withOpacity(colors[color], 0.14) }]}>
        <Icon glyph={icon} size={28} color={color} />
      </View>
      <Text aria-live="polite" variant="heading" align="center">
        {label}
      </Text>
      <Text variant="small" color="textSecondary" align="center" style={styles.explanation}>
        {explanation}
      </Text>
      <Button
        label={t('sync.syncNow')}
        icon={RefreshCw}
        variant="secondary"
        size="compact"
        isBusy={isSyncing && isOnline}
        isDisabled={!isOnline}
        onPress={engine.synchronize}
        style={styles.button}
      />
    </Card>
  );
}

export function SyncFacts(): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const summary = useAccountSummary();
  const time = useRelativeTime(summary?.lastSyncedAt ?? null);
  if (summary === undefined) return null;
  return (
    <ListCard>
      <ListRow label={t('sync.facts.lastSync')} value={time ?? t('sync.facts.never')} />
      <ListRow label={t('sync.facts.pending')} value={formatNumber(summary.pendingItemCount)} />
    </ListCard>
  );
}

const useStyles = createStyles(() => ({
  card: { alignItems: 'center', gap: 4, paddingTop: 22 },
  badge: { padding: 16, marginBottom: 8, borderRadius: radii.pill },
  explanation: { maxWidth: 320 },
  button: { alignSelf: 'stretch', marginTop: 14 },
}));
