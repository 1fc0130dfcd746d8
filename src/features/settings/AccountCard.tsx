import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import { useLayout } from '../../responsive/layout';
import { useAccount } from '../../state/hooks';
import { createStyles } from '../../theme/createStyles';
import { radii } from '../../theme/metrics';
import { useSignIn } from '../auth/useSignIn';
import { StatusLine } from '../sync/StatusLine';
import { useAccountSummary } from '../sync/useAccountSummary';
import { useSyncSummary } from '../sync/useSyncSummary';

export function AccountCard({ onOpenSync }: { onOpenSync: () => void }): ReactElement {
  const styles = useStyles();
  const account = useAccount();
  const { icon, color, label } = useSyncSummary();

  if (account === null) return <SignInCard />;
  return (
    <Touchable onPress={() => onOpenSync()}>
      <Card style={styles.row}>
        <View style={[styles.avatar, styles.filledAvatar]}>
          <Icon glyph={User} size={22} color="onAccent" />
        </View>
        <View style={styles.labels}>
          <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {account.email}
          </Text>
          <StatusLine icon={icon} color={color} label={label} />
        </View>
        <Icon glyph={ChevronRight} size={16} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

function SignInCard(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const signIn = useSignIn();
  const { hasRail } = useLayout();
  const lastAccount = useAccountSummary();

  function getMessage(): string {
    if (lastAccount === undefined) return t('account.signedOut.message');
    const { email, pendingItemCount: count } = lastAccount;
    if (count === 0) return t('account.signedOut.returningMessage', { email });
    return t('account.signedOut.pendingMessage', { email, count, total: formatNumber(count) });
  }

  return (
    <Card style={hasRail ? styles.row : styles.signInCard}>
      <View style={[styles.row, hasRail && styles.wideSummary]}>
        <View style={styles.avatar}>
          <Icon glyph={lastAccount ? CloudOff : CloudUpload} size={22} color="accent" />
        </View>
        <View style={styles.labels}>
          <Text variant="bodyStrong">
            {t(lastAccount ? 'account.signedOut.returningTitle' : 'account.signedOut.title')}
          </Text>
          <Text variant="small" color="textSecondary">
            {getMessage()}
          </Text>
        </View>
      </View>
      <Button
        label={t('account.signIn')}
        size="compact"
        isBusy={signIn.isRunning}
        onPress={signIn.run}
      />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  signInCard: { gap: 14 },
  wideSummary: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  avatar: { padding: 11, borderRadius: radii.pill, backgroundColor: colors.accentTint },
  filledAvatar: { backgroundColor: colors.accentFill },
  labels: { flex: 1, gap: 1 },
}));
