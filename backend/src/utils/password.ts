import bcrypt from 'bcrypt';
import { ApiError } from './ApiError.ts';

const BCRYPT_COST = 10;
const BCRYPT_CHECKSUM_LENGTH = 31;

// Compared when no account matches, so that response time does not reveal whether an email exists.
const UNMATCHABLE_HASH = bcrypt.genSaltSync(BCRYPT_COST) + '.'.repeat(BCRYPT_CHECKSUM_LENGTH);

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(password, BCRYPT_COST);
}

export function verifyPassword(
  password: string,
  passwordHash = UNMATCHABLE_HASH,
): Promise<boolean> {
  // PHP writes $2y$ for the algorithm that the bcrypt package accepts only as $2b$.
  return bcrypt.compare(password, passwordHash.replace(/^\$2y\$/, '$$2b$$'));
}

/**
 * Resolves to the result of `findAccount` if `password` is its password, and otherwise throws a 401.
 * If there is no account, `fallbackHash` sets how long the refusal takes.
 */
export async function authenticateAccount<Account extends { passwordHash: string }>(
  findAccount: () => Account | undefined,
  password: string,
  fallbackHash?: string,
): Promise<Account> {
  const passwordHash = findAccount()?.passwordHash ?? fallbackHash;
  const isPasswordCorrect = await verifyPassword(password, passwordHash);
  // The password can change, or the account be deleted, while bcrypt runs.
  const account = findAccount();
  if (!isPasswordCorrect || !account || account.passwordHash !== passwordHash) {
    throw new ApiError(401, 'INVALID_CREDENTIALS', 'That email and password don’t match.');
  }
  return account;
}
