import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, isNull, lte, ne, or } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { customers, type CustomerRow } from '../../models/customer.model.ts';
import { refreshTokens } from '../../models/refreshToken.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { authenticateAccount } from '../../utils/password.ts';
import { generateToken, hashToken } from '../../utils/secretToken.ts';
import type { Credentials, SignInResult, TokenPair } from '../../validators/auth.validator.ts';
import { createAccessToken } from './accessToken.service.ts';
import { serializeCustomer } from './customer.service.ts';

const REFRESH_TOKEN_LIFETIME_DAYS = 90;

type RefreshTokenRow = typeof refreshTokens.$inferSelect;

function issueTokens(
  context: AppContext,
  session: Pick<RefreshTokenRow, 'customerId' | 'sessionId' | 'parentTokenHash'>,
): TokenPair {
  const refreshToken = generateToken();
  const expiresAt = addDays(context.getNow(), REFRESH_TOKEN_LIFETIME_DAYS).toISOString();
  context.database
    .insert(refreshTokens)
    .values({ ...session, tokenHash: hashToken(refreshToken), expiresAt })
    .run();
  return { accessToken: createAccessToken(context, session.customerId), refreshToken };
}

function findValidToken(context: AppContext, refreshToken: string): RefreshTokenRow | undefined {
  return context.database
    .select()
    .from(refreshTokens)
    .where(
      and(
        eq(refreshTokens.tokenHash, hashToken(refreshToken)),
        gt(refreshTokens.expiresAt, context.getNow().toISOString()),
      ),
    )
    .get();
}

function deleteExpiredTokens(context: AppContext, customerId: string): void {
  context.database
    .delete(refreshTokens)
    .where(
      and(
        eq(refreshTokens.customerId, customerId),
        lte(refreshTokens.expiresAt, context.getNow().toISOString()),
      ),
    )
    .run();
}

function findCustomerByEmail(context: AppContext, email: string): CustomerRow | undefined {
  return context.database.select().from(customers).where(eq(customers.email, email)).get();
}

/**
 * The website chooses the bcrypt cost, so an unknown email is checked against a real hash.
 * With any other cost, the response time would reveal that the account does not exist.
 */
function findAnyPasswordHash(context: AppContext): string | undefined {
  return context.database.select().from(customers).limit(1).get()?.passwordHash;
}

export async function signIn(
  context: AppContext,
  { email, password }: Credentials,
): Promise<SignInResult> {
  const customer = await authenticateAccount(
    () => findCustomerByEmail(context, email),
    password,
    findAnyPasswordHash(context),
  );
  return runTransaction(context.database, () => {
    deleteExpiredTokens(context, customer.id);
    const session = { customerId: customer.id, sessionId: randomUUID(), parentTokenHash: null };
    return { ...issueTokens(context, session), customer: serializeCustomer(customer) };
  });
}

/**
 * Exchanges `refreshToken` for a new pair. It stays valid until one of its successors is used,
 * so a client that never receives the response can retry.
 */
export function rotateTokens(context: AppContext, refreshToken: string): TokenPair {
  return runTransaction(context.database, () => {
    const token = findValidToken(context, refreshToken);
    if (!token) throw new ApiError(401, 'UNAUTHENTICATED', 'Please sign in again.');
    const { customerId, sessionId, tokenHash } = token;
    const isNotSuccessor = or(
      isNull(refreshTokens.parentTokenHash),
      ne(refreshTokens.parentTokenHash, tokenHash),
    );
    context.database
      .delete(refreshTokens)
      .where(
        and(
          eq(refreshTokens.sessionId, sessionId),
          ne(refreshTokens.tokenHash, tokenHash),
          isNotSuccessor,
        ),
      )
      .run();
    return issueTokens(context, { customerId, sessionId, parentTokenHash: tokenHash });
  });
}

/** Revokes every token of the sign-in that `refreshToken` belongs to. */
export function signOut(context: AppContext, refreshToken: string): void {
  const token = findValidToken(context, refreshToken);
  if (!token) return;
  context.database.delete(refreshTokens).where(eq(refreshTokens.sessionId, token.sessionId)).run();
}

export function revokeRefreshTokens(context: AppContext, customerId: string): void {
  context.database.delete(refreshTokens).where(eq(refreshTokens.customerId, customerId)).run();
}
