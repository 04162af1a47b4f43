import { createSecretKey, type KeyObject } from 'node:crypto';
import { getUnixTime } from 'date-fns/getUnixTime';
import { eq, sql } from 'drizzle-orm';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase } from '../../config/database.ts';
import { customers } from '../../models/customer.model.ts';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const MAX_CACHED_TOKEN_COUNT = 10_000;

interface Claims {
  sub: string;
  exp: number;
}

const getVerifiedClaimsCache = memoizeByDatabase(
  () => new LRUCache<string, Claims>({ max: MAX_CACHED_TOKEN_COUNT }),
);

const getCustomerIdQuery = memoizeByDatabase((database) =>
  database
    .select({ id: customers.id })
    .from(customers)
    .where(eq(customers.id, sql.placeholder('customerId')))
    .prepare(),
);

// Given a string, jsonwebtoken first tries to parse it as an asymmetric key, which is slow.
function createSigningKey(context: AppContext): KeyObject {
  return createSecretKey(context.environment.JWT_SECRET, 'utf8');
}

export function createAccessToken(context: AppContext, customerId: string): string {
  return jwt.sign({ iat: getUnixTime(context.getNow()) }, createSigningKey(context), {
    subject: customerId,
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
  });
}

function verifyClaims(context: AppContext, accessToken: string): Claims | undefined {
  try {
    return jwt.verify(accessToken, createSigningKey(context), {
      algorithms: ['HS256'],
      clockTimestamp: getUnixTime(context.getNow()),
    }) as Claims;
  } catch {
    return undefined;
  }
}

/** Checks the signature on a token's first use, and the expiry on every use. */
function readTokenSubject(context: AppContext, accessToken: string): string | null {
  const claimsByToken = getVerifiedClaimsCache(context.database);
  const claims = claimsByToken.get(accessToken) ?? verifyClaims(context, accessToken);
  if (!claims) return null;
  claimsByToken.set(accessToken, claims);
  return getUnixTime(context.getNow()) < claims.exp ? claims.sub : null;
}

/** Returns the customer id, or null if `accessToken` is invalid, expired or its customer is deleted. */
export function verifyAccessToken(context: AppContext, accessToken: string): string | null {
  const customerId = readTokenSubject(context, accessToken);
  return getCustomerIdQuery(context.database).get({ customerId })?.id ?? null;
}
