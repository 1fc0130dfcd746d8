import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

/** Hermes has it, but React Native's types do not declare it. */
declare function btoa(binaryText: string): string;

const SECRET_BYTE_COUNT = 32;

/** Returns 64 hexadecimal characters, which is a valid code verifier and a valid `state`. */
export function createRandomSecret(): string {
  return bytesToHex(randomBytes(SECRET_BYTE_COUNT));
}

/** The S256 method of RFC 7636. */
export function getCodeChallenge(codeVerifier: string): string {
  const base64 = btoa(String.fromCharCode(...sha256(utf8ToBytes(codeVerifier))));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
