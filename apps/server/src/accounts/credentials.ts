import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export interface Credentials {
  /** `passwordHash` is null when the address is unknown, or its owner has no password yet. */
  passwordMatches(passwordHash: string | null, password: string): Promise<boolean>;
  newSecret(): string;
}

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

/** For tokens and codes, which are random enough to need no slow hash. */
export const digest = (secret: string): string => createHash('sha256').update(secret).digest('base64url');

export const realCredentials: Credentials = {
  async passwordMatches(passwordHash, password) {
    if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
    // Takes as long as a real check, so that the time tells nobody which addresses exist.
    await hashPassword(password);
    return false;
  },
  newSecret: () => randomBytes(32).toString('base64url'),
};
