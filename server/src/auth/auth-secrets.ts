import { createHmac, hkdfSync, randomBytes } from 'node:crypto';

type KeyPurpose = 'jwt' | 'hash' | 'csrf';

/** Gives each use of AUTH_SECRET an independent key. */
export function deriveKey(authSecret: string, purpose: KeyPurpose): Buffer {
  return Buffer.from(hkdfSync('sha256', authSecret, '', purpose, 32));
}

/** Keyed, because a plain hash of a six-digit code or of an address is easily reversed. */
export function hashValue(authSecret: string, value: string): string {
  return createHmac('sha256', deriveKey(authSecret, 'hash')).update(value).digest('base64url');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}
