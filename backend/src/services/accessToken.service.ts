import { createSecretKey, type KeyObject } from 'node:crypto';
import { getUnixTime } from 'date-fns/getUnixTime';
import { eq, sql } from 'drizzle-orm';
import jwt from 'jsonwebtoken';
import type { AppContext } from '../config/context.ts';
import { memoizeByDatabase } from '../config/database.ts';
import { customers } from '../models/customer.model.ts';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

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

function readTokenSubject(context: AppContext, accessToken: string): string | null {
  try {
    const { sub } = jwt.verify(accessToken, createSigningKey(context), {
      algorithms: ['HS256'],
      clockTimestamp: getUnixTime(context.getNow()),
    });
    return typeof sub === 'string' ? sub : null;
  } catch {
    return null;
  }
}

/** Returns the customer id, or null if `accessToken` is invalid, expired or its customer is deleted. */
export function verifyAccessToken(context: AppContext, accessToken: string): string | null {
  const customerId = readTokenSubject(context, accessToken);
  return getCustomerIdQuery(context.database).get({ customerId })?.id ?? null;
}
