import { InAppBrowser } from 'react-native-inappbrowser-reborn';

import { authBrowser } from '../../../src/services/native/authBrowser';

jest.mock('react-native-inappbrowser-reborn', () => ({ InAppBrowser: { openAuth: jest.fn() } }));

const SIGN_IN_URL = 'https://api.example.com/auth/sign-in';

test('resolves to the redirect URL', async () => {
  const url = `${authBrowser.redirectUri}?code=abc`;
  jest.mocked(InAppBrowser.openAuth).mockResolvedValue({ type: 'success', url });

  expect(await authBrowser.openAuthSession(SIGN_IN_URL)).toBe(url);
});

test.each(['cancel', 'dismiss'] as const)('resolves to null after a %s', async (type) => {
  jest.mocked(InAppBrowser.openAuth).mockResolvedValue({ type });

  expect(await authBrowser.openAuthSession(SIGN_IN_URL)).toBeNull();
});
