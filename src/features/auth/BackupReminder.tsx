import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount, usePreference } from '../../state/hooks';
import { createStyles } from '../../theme/createStyles';
import { GUTTER, radii } from '../../theme/metrics';
import { useAccountSummary } from '../sync/useAccountSummary';
import { useSignIn } from './useSignIn';

const MAX_ITEM_COUNT_WITHOUT_REMINDER = 50;

/** Shown to a signed-out user with a large collection, until it is dismissed once. */
export function BackupReminder({ itemCount }: { itemCount: number }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const account = useAccount();
  const signIn = useSignIn();
  const hasLastAccount = useAccountSummary() !== undefined;
  const [isDismissed, setIsDismissed] = usePreference('isBackupReminderDismissed');

  if (account !== null || isDismissed || itemCount <= MAX_ITEM_COUNT_WITHOUT_REMINDER) return null;
  return (
    <View style={styles.reminder}>
      <Touchable aria-busy={signIn.isRunning} onPress={signIn.run} style={styles.action}>
        <Icon glyph={CloudUpload} size={22} color="accent" />
        <View style={styles.labels}>
          <Text variant="label">
            {t(
              hasLastAccount ? 'account.signedOut.returningTitle' : 'account.backupReminder.title',
            )}
          </Text>
          <Text variant="smallStrong" color="accent">
            {t(hasLastAccount ? 'account.signIn' : 'account.backupReminder.action')}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={X}
        label={t('account.backupReminder.dismiss')}
        variant="plain"
        color="textSecondary"
        onPress={() => setIsDismissed(true)}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  reminder: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    marginBottom: 10,
    borderRadius: radii.button,
    backgroundColor: colors.accentTint,
  },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 14,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
}));
