import {hash, verify} from '@node-rs/argon2';

/** Proof that a user gave a password. It is void once `passwordHash` is no longer the stored one. */
export interface Credential {
  userId: string;
  passwordHash: string;
}

/** Argon2id. Normalization makes an accented password independent of the keyboard that typed it. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}
