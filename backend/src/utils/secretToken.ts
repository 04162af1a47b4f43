import { hash, randomBytes, randomInt } from 'node:crypto';

// Omits 0, 1, I, L and O, which are easily confused when typed.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;

/** Returns 256 random bits as URL-safe text. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Returns a random code that is short enough to type. Throttle the route that accepts it. */
export function generateShortCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}
