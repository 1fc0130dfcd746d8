import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useAccount } from '../../state/hooks';
import { StatusLine } from '../sync/StatusLine';
import { useSyncSummary } from '../sync/useSyncSummary';
import { useSignIn } from './useSignIn';

/** For the empty Collection. Once signed in, it shows whether the account's items are on their way. */
export function ExistingAccountButton(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const signIn = useSignIn();
  const { icon, color, label } = useSyncSummary();
  if (account) return <StatusLine isCentered icon={icon} color={color} label={label} />;
  return (
    <Button
      label={t('account.haveAccount')}
      variant="plain"
      size="compact"
      isBusy={signIn.isRunning}
      onPress={signIn.run}
    />
  );
}
