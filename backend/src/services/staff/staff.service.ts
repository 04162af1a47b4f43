import { randomUUID } from 'node:crypto';
import { and, count, eq, max } from 'drizzle-orm';
import { runTransaction } from '../../config/database.ts';
import { staffAccounts, staffSessions, type StaffAccountRow } from '../../models/staff.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { authenticateAccount, hashPassword, verifyPassword } from '../../utils/password.ts';
import type { Credentials } from '../../validators/auth.validator.ts';
import {
  createActiveSessionCondition,
  revokeAllStaffSessions,
  staffColumns,
  type Staff,
  type StaffContext,
} from './staffSession.service.ts';

interface StaffSummary extends Staff {
  sessionCount: number;
  lastUsedAt: string | null;
}

export function findStaffByEmail(
  { database }: StaffContext,
  email: string,
): StaffAccountRow | undefined {
  return database.select().from(staffAccounts).where(eq(staffAccounts.email, email)).get();
}

export function requireStaff({ database }: StaffContext, staffId: string): Staff {
  const isAccount = eq(staffAccounts.id, staffId);
  const staff = database.select(staffColumns).from(staffAccounts).where(isAccount).get();
  if (!staff) throw new ApiError(404, 'STAFF_NOT_FOUND', 'We could not find that staff account.');
  return staff;
}

export function listStaff({ database, getNow }: StaffContext): StaffSummary[] {
  const isOwnSession = eq(staffSessions.staffId, staffAccounts.id);
  return database
    .select({
      ...staffColumns,
      sessionCount: count(staffSessions.tokenHash),
      lastUsedAt: max(staffSessions.lastUsedAt),
    })
    .from(staffAccounts)
    .leftJoin(staffSessions, and(isOwnSession, createActiveSessionCondition(getNow())))
    .groupBy(staffAccounts.id)
    .orderBy(staffAccounts.name)
    .all();
}

export async function createStaffAccount(
  { database, getNow }: StaffContext,
  { email, name, password }: Credentials & Pick<Staff, 'name'>,
): Promise<Staff> {
  const passwordHash = await hashPassword(password);
  return database
    .insert(staffAccounts)
    .values({ id: randomUUID(), email, name, passwordHash, createdAt: getNow().toISOString() })
    .returning(staffColumns)
    .get();
}

export async function verifyStaffCredentials(
  context: StaffContext,
  { email, password }: Credentials,
): Promise<Staff> {
  const account = await authenticateAccount(() => findStaffByEmail(context, email), password);
  return { id: account.id, email, name: account.name };
}

export async function assertStaffPassword(
  context: StaffContext,
  { email }: Staff,
  password: string,
): Promise<void> {
  if (await verifyPassword(password, findStaffByEmail(context, email)?.passwordHash)) return;
  throw new ApiError(403, 'INCORRECT_PASSWORD', 'That isn’t your current password.');
}

/** Also revokes every session of the account. */
export function replaceStaffPassword(
  context: StaffContext,
  staffId: string,
  passwordHash: string,
): void {
  runTransaction(context.database, () => {
    const isAccount = eq(staffAccounts.id, staffId);
    context.database.update(staffAccounts).set({ passwordHash }).where(isAccount).run();
    revokeAllStaffSessions(context, staffId);
  });
}

/** Refuses the account of `actor`, so the last account cannot be deleted. */
export function deleteStaffAccount(context: StaffContext, actor: Staff, staffId: string): Staff {
  if (staffId === actor.id) {
    throw new ApiError(409, 'OWN_ACCOUNT', 'Ask a colleague to remove your own account.');
  }
  const staff = requireStaff(context, staffId);
  context.database.delete(staffAccounts).where(eq(staffAccounts.id, staffId)).run();
  return staff;
}
