import bcrypt from 'bcrypt';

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
