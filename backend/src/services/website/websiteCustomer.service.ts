import { and, eq, ne } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { customers } from '../../models/customer.model.ts';
import { customerTombstones } from '../../models/customerTombstone.model.ts';
import { generateShortCode } from '../../utils/secretToken.ts';
import type { WebsiteCustomer } from '../../validators/customer.validator.ts';
import { revokeRefreshTokens } from '../account/auth.service.ts';
import { deleteCustomerData } from '../account/customerData.service.ts';
import { findCustomer } from '../account/customerLookup.service.ts';
import { releaseCustomerReservations } from '../stock/reservationRelease.service.ts';

export function isCustomerDeleted(context: AppContext, customerId: string): boolean {
  const hasId = eq(customerTombstones.customerId, customerId);
  return context.database.select().from(customerTombstones).where(hasId).get() !== undefined;
}

/** Returns whether the customer was deleted, or has changed since `updatedAt`. */
export function isCustomerUpsertStale(
  context: AppContext,
  customerId: string,
  updatedAt: string,
): boolean {
  const customer = findCustomer(context, customerId);
  return customer ? updatedAt < customer.updatedAt : isCustomerDeleted(context, customerId);
}

/** Returns the id of a different customer who has the same email, or null. */
export function findConflictingCustomerId(
  context: AppContext,
  { id, email }: WebsiteCustomer,
): string | null {
  const isConflicting = and(eq(customers.email, email), ne(customers.id, id));
  return context.database.select().from(customers).where(isConflicting).get()?.id ?? null;
}

/** A stale upsert changes nothing. A changed `passwordHash` revokes every refresh token. */
export function upsertCustomer(
  context: AppContext,
  { id, ...fields }: WebsiteCustomer,
  updatedAt: string,
): void {
  runTransaction(context.database, () => {
    if (isCustomerUpsertStale(context, id, updatedAt)) return;
    if (findCustomer(context, id)?.passwordHash !== fields.passwordHash) {
      revokeRefreshTokens(context, id);
    }
    const createdAt = context.getNow().toISOString();
    context.database
      .insert(customers)
      .values({ id, ...fields, inviteCode: generateShortCode(), createdAt, updatedAt })
      .onConflictDoUpdate({ target: customers.id, set: { ...fields, updatedAt } })
      .run();
  });
}

/** Keeps the orders, without their customer. An unknown `customerId` still gets a tombstone. */
export function deleteCustomer(context: AppContext, customerId: string): void {
  const { database } = context;
  runTransaction(database, () => {
    const tombstone = { customerId, deletedAt: context.getNow().toISOString() };
    database.insert(customerTombstones).values(tombstone).onConflictDoNothing().run();
    if (!findCustomer(context, customerId)) return;
    releaseCustomerReservations(context, customerId);
    deleteCustomerData(context, customerId);
    database.delete(customers).where(eq(customers.id, customerId)).run();
  });
}
