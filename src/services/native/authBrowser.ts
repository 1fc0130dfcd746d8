import { InAppBrowser } from 'react-native-inappbrowser-reborn';

import type { AuthBrowser } from '../device';

/** AndroidManifest.xml and Info.plist register this scheme. */
const REDIRECT_URI = 'cinerayon://auth/callback';

export const authBrowser: AuthBrowser = {
  redirectUri: REDIRECT_URI,

  async openAuthSession(url: string): Promise<string | null> {
    const result = await InAppBrowser.openAuth(url, REDIRECT_URI, {
      // iOS: shares no cookie with Safari, and so shows no consent alert.
      ephemeralWebSession: true,
      // Android: otherwise the page closes when the user switches apps to read the emailed code.
      showInRecents: true,
    });
    return result.type === 'success' ? result.url : null;
  },
};
