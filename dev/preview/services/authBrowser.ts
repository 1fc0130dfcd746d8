import type { AuthBrowser } from '../../../src/services/device';

const CLOSE_POLL_INTERVAL_MS = 250;

export const authBrowser: AuthBrowser = {
  redirectUri: `${location.origin}${import.meta.env.BASE_URL}auth-callback.html`,

  async openAuthSession(url) {
    const popup = window.open(url, 'cinerayon-sign-in', 'width=420,height=720');
    if (!popup) throw new Error('The browser blocked the sign-in popup');

    return new Promise((resolve) => {
      // A browser has no event for a popup that its user closes.
      const timer = setInterval(() => popup.closed && finishSession(null), CLOSE_POLL_INTERVAL_MS);

      function handleMessage({ origin, data }: MessageEvent): void {
        if (origin === location.origin && data?.authRedirectUrl)
          finishSession(data.authRedirectUrl);
      }

      function finishSession(redirectUrl: string | null): void {
        clearInterval(timer);
        window.removeEventListener('message', handleMessage);
        popup?.close();
        resolve(redirectUrl);
      }

      window.addEventListener('message', handleMessage);
    });
  },
};
