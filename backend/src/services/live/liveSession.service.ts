import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subHours } from 'date-fns/subHours';
import { and, eq, inArray, lte } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { liveSessions, type LiveSessionRow } from '../../models/liveSession.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import type { LiveSessionInput } from '../../validators/liveSession.validator.ts';
import { updateLiveReservationDeadlines } from './liveReservation.service.ts';
import { requireLiveSession } from './liveSessionLookup.service.ts';
import { requireProduct } from '../products/product.service.ts';

const MAX_DURATION_HOURS = 6;

export const isLiveSessionOpen = inArray(liveSessions.status, ['live', 'scheduled']);

/** An open session whose `startsAt` is at or before the returned time is overdue to end. */
export function getOverdueCutoff(now: Date): string {
  return subHours(now, MAX_DURATION_HOURS).toISOString();
}

function assertStartTimeUsable(context: AppContext, startsAt: string): void {
  if (startsAt <= getOverdueCutoff(context.getNow())) {
    throw new ApiError(400, 'START_TIME_PASSED', 'That start time has passed. Check the date.');
  }
}

function assertProductsExist(context: AppContext, productIds: string[] = []): void {
  for (const productId of productIds) requireProduct(context, productId);
}

function assertSessionOpen({ status }: LiveSessionRow): void {
  if (status === 'ended') throw new ApiError(409, 'LIVE_SESSION_ENDED', 'This sale has ended.');
  if (status === 'cancelled') {
    throw new ApiError(409, 'LIVE_SESSION_CANCELLED', 'This sale was cancelled.');
  }
}

function assertSessionMovable(session: LiveSessionRow): void {
  assertSessionOpen(session);
  if (session.status === 'live') {
    throw new ApiError(409, 'LIVE_SESSION_STARTED', 'This sale has started, so it can’t be moved.');
  }
}

function saveChanges(
  context: AppContext,
  session: LiveSessionRow,
  changes: Partial<LiveSessionRow>,
): LiveSessionRow {
  return runTransaction(context.database, () => {
    const savedSession = context.database
      .update(liveSessions)
      .set({ ...session, ...changes })
      .where(eq(liveSessions.id, session.id))
      .returning()
      .get();
    if (savedSession.startsAt !== session.startsAt || savedSession.endedAt !== session.endedAt) {
      updateLiveReservationDeadlines(context, session.id);
    }
    return savedSession;
  });
}

export function scheduleLiveSession(context: AppContext, input: LiveSessionInput): LiveSessionRow {
  assertStartTimeUsable(context, input.startsAt);
  assertProductsExist(context, input.featuredProductIds);
  return context.database
    .insert(liveSessions)
    .values({ ...input, id: randomUUID(), status: 'scheduled' })
    .returning()
    .get();
}

/** An omitted field keeps its value. `startsAt` can change only while the session is scheduled. */
export function updateLiveSession(
  context: AppContext,
  id: string,
  changes: Partial<LiveSessionInput>,
): LiveSessionRow {
  const session = requireLiveSession(context, id);
  if (changes.startsAt && changes.startsAt !== session.startsAt) {
    assertSessionMovable(session);
    assertStartTimeUsable(context, changes.startsAt);
  }
  assertProductsExist(context, changes.featuredProductIds);
  return saveChanges(context, session, changes);
}

/** Sets `startsAt` to now, which ends every countdown and starts the maximum duration. */
export function startLiveSession(context: AppContext, id: string): LiveSessionRow {
  const session = requireLiveSession(context, id);
  if (session.status === 'live') return session;
  assertSessionOpen(session);
  const startsAt = startOfMinute(context.getNow()).toISOString();
  return saveChanges(context, session, { status: 'live', startsAt });
}

/** A session whose `startsAt` has passed can be ended even if staff never started it. */
export function endLiveSession(context: AppContext, id: string): LiveSessionRow {
  const session = requireLiveSession(context, id);
  if (session.status === 'ended') return session;
  assertSessionOpen(session);
  const endedAt = context.getNow().toISOString();
  if (endedAt < session.startsAt) {
    throw new ApiError(
      409,
      'LIVE_SESSION_NOT_STARTED',
      'This sale hasn’t started. Cancel it instead.',
    );
  }
  return saveChanges(context, session, { status: 'ended', endedAt });
}

export function cancelLiveSession(context: AppContext, id: string): LiveSessionRow {
  const session = requireLiveSession(context, id);
  if (session.status === 'cancelled') return session;
  assertSessionOpen(session);
  return saveChanges(context, session, {
    status: 'cancelled',
    endedAt: context.getNow().toISOString(),
  });
}

export function endOverdueLiveSessions(context: AppContext): void {
  const sessions = context.database
    .select()
    .from(liveSessions)
    .where(and(isLiveSessionOpen, lte(liveSessions.startsAt, getOverdueCutoff(context.getNow()))))
    .all();
  for (const session of sessions) {
    const endedAt = addHours(session.startsAt, MAX_DURATION_HOURS).toISOString();
    saveChanges(context, session, { status: 'ended', endedAt });
  }
}
