import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, not, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { staffAccounts, staffSessions, type StaffAccountRow } from '../../models/staff.model.ts';
import { generateToken, hashToken } from '../../utils/secretToken.ts';

const IDLE_TIMEOUT_DAYS = 14;

/** The part of the context that the `create:staff` command, which has no secrets, can supply. */
export type StaffContext = Pick<AppContext, 'database' | 'getNow'>;

export type Staff = Pick<StaffAccountRow, 'id' | 'email' | 'name'>;

export const staffColumns = {
  id: staffAccounts.id,
  email: staffAccounts.email,
  name: staffAccounts.name,
};

export function createActiveSessionCondition(now: Date): SQL {
  return gt(staffSessions.lastUsedAt, subDays(now, IDLE_TIMEOUT_DAYS).toISOString());
}

/** Returns the session's token. Only its hash is stored. */
export function createStaffSession({ database, getNow }: StaffContext, staffId: string): string {
  const token = generateToken();
  const row = { tokenHash: hashToken(token), staffId, lastUsedAt: getNow().toISOString() };
  runTransaction(database, () => {
    const isExpired = not(createActiveSessionCondition(getNow()));
    database.delete(staffSessions).where(isExpired).run();
    database.insert(staffSessions).values(row).run();
  });
  return token;
}

/** Returns the owner of an active session, and restarts its idle timeout at most once an hour. */
export function resumeStaffSession(
  { database, getNow }: StaffContext,
  token: string,
): Staff | null {
  const now = getNow();
  const hasToken = eq(staffSessions.tokenHash, hashToken(token));
  const session = database
    .select({ staff: staffColumns, lastUsedAt: staffSessions.lastUsedAt })
    .from(staffSessions)
    .innerJoin(staffAccounts, eq(staffAccounts.id, staffSessions.staffId))
    .where(and(hasToken, createActiveSessionCondition(now)))
    .get();
  if (!session) return null;
  if (session.lastUsedAt < subHours(now, 1).toISOString()) {
    database.update(staffSessions).set({ lastUsedAt: now.toISOString() }).where(hasToken).run();
  }
  return session.staff;
}

export function revokeStaffSession({ database }: StaffContext, token: string): void {
  const hasToken = eq(staffSessions.tokenHash, hashToken(token));
  database.delete(staffSessions).where(hasToken).run();
}

export function revokeAllStaffSessions({ database }: StaffContext, staffId: string): void {
  database.delete(staffSessions).where(eq(staffSessions.staffId, staffId)).run();
}
