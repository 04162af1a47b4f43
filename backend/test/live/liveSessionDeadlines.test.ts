import { expect, it } from 'vitest';
import { liveReservations } from '../../src/models/liveReservation.model.ts';
import {
  cancelLiveSession,
  endLiveSession,
  updateLiveSession,
} from '../../src/services/live/liveSession.service.ts';
import { createLiveReservation } from '../support/liveReservationFactory.ts';
import { createLiveSession } from '../support/liveSessionFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { createTestContext } from '../support/testServer.ts';
import { runLiveJobsAfter } from './support/liveJobs.ts';

/** The session starts at 12:00, when its reservation is recorded. The clock then reads 14:00. */
function createSessionWithReservation() {
  const context = createTestContext();
  const liveSessionId = createLiveSession(context, { startsAt: '2027-01-08T12:00:00.000Z' }).id;
  createLiveReservation(context, createProduct(context), { liveSessionId, chatHandle: 'rowan' });
  context.setNow('2027-01-08T14:00:00.000Z');
  const getDeadline = () => context.database.select().from(liveReservations).get().expiresAt;
  return { context, liveSessionId, getDeadline };
}

it('moves a reservation’s deadline with its session', () => {
  const { context, liveSessionId, getDeadline } = createSessionWithReservation();

  updateLiveSession(context, liveSessionId, { startsAt: '2027-01-15T19:00:00.000Z' });

  expect(getDeadline()).toBe('2027-01-16T19:00:00.000Z');
});

it.each([
  ['end', endLiveSession],
  ['cancellation', cancelLiveSession],
])('counts the deadline from the session’s %s', (_name, closeSession) => {
  const { context, liveSessionId, getDeadline } = createSessionWithReservation();

  closeSession(context, liveSessionId);

  expect(getDeadline()).toBe('2027-01-09T14:00:00.000Z');
});

it('counts the deadline from the automatic end of a session left running', () => {
  const { context, getDeadline } = createSessionWithReservation();

  runLiveJobsAfter(context, { hours: 4 });

  expect(getDeadline()).toBe('2027-01-09T18:00:00.000Z');
});
