import { useTranslation } from 'react-i18next';

import { useIsOnline, useShowToast } from '../../state/hooks';
import { type Action, useAction } from '../../state/useAction';
import { signIn } from './signIn';

/** Runs the whole sign-in, and reports its outcome in a toast. */
export function useSignIn(): Action {
  const { t, i18n } = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useShowToast();

  function showError(reason: 'offline' | 'refused' | 'failed'): void {
    showToast({ tone: 'error', message: t(`account.signInErrors.${reason}`) });
  }

  return useAction('signIn', async (runtime) => {
    if (!isOnline) return showError('offline');
    const outcome = await signIn(runtime, i18n.language).catch((error: unknown) => {
      showError('failed');
      throw error;
    });
    if (outcome === 'refused') showError('refused');
    if (outcome === 'signedIn') {
      const email = runtime.sessionStore.getState().session?.account.email;
      showToast({ message: t('account.signedIn', { email }) });
    }
  });
}
