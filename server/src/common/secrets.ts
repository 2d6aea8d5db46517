import {createHash, randomBytes, randomInt} from 'node:crypto';

import {ONE_TIME_CODE_LENGTH} from '../../../core/account/accountSchemas.ts';

/** Has no 0, O, 1, I or L, which are confused when a code is read out or typed. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateOneTimeCode(): string {
  return Array.from(
    {length: ONE_TIME_CODE_LENGTH},
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** SHA-256 in base64url, which is also PKCE's S256 transformation. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
