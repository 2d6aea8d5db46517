import {hash, verify} from '@node-rs/argon2';

/** Argon2id. Normalization makes an accented password independent of the keyboard that typed it. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}
