import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useShowToast } from '../../state/hooks';
import { useRuntime } from '../../state/RuntimeProvider';
import { useSignIn } from './useSignIn';

/** Tells the user when the API has refused the token, and offers to sign in again. */
export function useSessionEndNotice(): void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const signIn = useSignIn();
  const wasRefused = useStore(useRuntime().sessionStore, (state) => state.wasRefused);

  const showNotice = useEffectEvent(() =>
    showToast({
      tone: 'error',
      message: t('account.sessionEnded'),
      action: { label: t('account.signIn'), onPress: signIn.run },
    }),
  );
  useEffect(() => {
    if (wasRefused) showNotice();
  }, [wasRefused]);
}
