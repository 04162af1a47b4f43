import { eq } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { liveSessions, type LiveSessionRow } from '../../models/liveSession.model.ts';
import { ApiError } from '../../utils/ApiError.ts';

export function requireLiveSession(context: AppContext, liveSessionId: string): LiveSessionRow {
  const isSession = eq(liveSessions.id, liveSessionId);
  const session = context.database.select().from(liveSessions).where(isSession).get();
  if (!session) {
    throw new ApiError(404, 'LIVE_SESSION_NOT_FOUND', 'We could not find that live sale.');
  }
  return session;
}
