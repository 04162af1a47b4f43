import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { liveSessions } from '../../src/models/liveSession.model.ts';

/** Creates a session that is scheduled to start in two hours. */
export function createLiveSession(context, overrides = {}) {
  return context.database
    .insert(liveSessions)
    .values({
      id: randomUUID(),
      title: 'Friday night live',
      startsAt: addHours(context.getNow(), 2).toISOString(),
      status: 'scheduled',
      ...overrides,
    })
    .returning()
    .get();
}

/** Creates a session that started two hours ago and ends now. */
export function createEndedLiveSession(context, overrides = {}) {
  return createLiveSession(context, {
    startsAt: addHours(context.getNow(), -2).toISOString(),
    status: 'ended',
    endedAt: context.getNow().toISOString(),
    ...overrides,
  });
}
