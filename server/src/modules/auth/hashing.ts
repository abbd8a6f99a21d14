import {createHash} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';

// OWASP's parameters for argon2id, the library's default algorithm: 19 MiB, two passes, one lane.
const ARGON2_OPTIONS = {
  memoryCost: 19_456,
  timeCost: 2,
  parallelism: 1,
} as const;

// Keyboards differ in whether they send an accented letter as one code point or two.
const PASSWORD_NORMALIZATION_FORM = 'NFKC';

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(PASSWORD_NORMALIZATION_FORM), ARGON2_OPTIONS);
}

/** Does the same work when `passwordHash` is undefined, so that timing reveals no account. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize(PASSWORD_NORMALIZATION_FORM));
}

/** Unkeyed, so that sessions survive a change of JWT_SECRET. */
export function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}
