import { createRandomSecret, getCodeChallenge } from '../../../src/features/auth/pkce';

test('the code challenge matches the example of RFC 7636', () => {
  expect(getCodeChallenge('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk')).toBe(
    'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  );
});

test('a secret is a valid code verifier', () => {
  expect(createRandomSecret()).toMatch(/^[A-Za-z0-9._~-]{43,128}$/);
});
