import { describe, expect, it } from 'vitest';
import {
  cancelLiveSession,
  endLiveSession,
  scheduleLiveSession,
  startLiveSession,
  updateLiveSession,
} from '../../src/services/live/liveSession.service.ts';
import { getNextLiveSession } from '../../src/services/live/liveSessionList.service.ts';
import { requireLiveSession } from '../../src/services/live/liveSessionLookup.service.ts';
import { liveSessionInputSchema } from '../../src/validators/liveSession.validator.ts';
import { createEndedLiveSession, createLiveSession } from '../support/liveSessionFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { createTestContext, TEST_START_TIME } from '../support/testServer.ts';
import { advanceClock, runLiveJobsAfter } from './support/liveJobs.ts';

const INPUT = { title: 'Labradorite night', startsAt: '2027-01-15T19:00:00.000Z' };

describe('scheduling', () => {
  it('publishes a scheduled session', () => {
    const context = createTestContext();

    scheduleLiveSession(context, INPUT);

    expect(getNextLiveSession(context)).toMatchObject({ ...INPUT, status: 'scheduled' });
  });

  it.each([
    [{ startsAt: '2026-01-15T19:00:00.000Z' }, 'That start time has passed'],
    [{ featuredProductIds: ['unknown'] }, 'We could not find that piece'],
  ])('refuses %j', (overrides, expectedMessage) => {
    const context = createTestContext();

    expect(() => scheduleLiveSession(context, { ...INPUT, ...overrides })).toThrow(expectedMessage);
  });

  it.each(['watchUrl', 'replayUrl'])('requires https for %s', (field) => {
    const result = liveSessionInputSchema.safeParse({ ...INPUT, [field]: 'http://example.com' });

    expect(result.error.issues).toMatchObject([{ path: [field] }]);
  });
});

describe('editing', () => {
  it('moves a scheduled session', () => {
    const context = createTestContext();
    const session = createLiveSession(context);

    updateLiveSession(context, session.id, { startsAt: INPUT.startsAt });

    expect(getNextLiveSession(context)).toMatchObject({ ...session, startsAt: INPUT.startsAt });
  });

  it.each([
    ['live', 'has started'],
    ['ended', 'has ended'],
    ['cancelled', 'was cancelled'],
  ])('refuses to move a session that is %s', (status, expectedMessage) => {
    const context = createTestContext();
    const { id } = createLiveSession(context, { status });

    expect(() => updateLiveSession(context, id, INPUT)).toThrow(expectedMessage);
  });

  it('adds a replay and featured products to an ended session', () => {
    const context = createTestContext();
    const session = createEndedLiveSession(context);
    const changes = {
      startsAt: session.startsAt,
      replayUrl: 'https://video.example.com/replay',
      featuredProductIds: [createProduct(context).id],
    };

    expect(updateLiveSession(context, session.id, changes)).toEqual({ ...session, ...changes });
  });
});

describe('status', () => {
  it('brings startsAt forward when a session starts early', () => {
    const context = createTestContext();

    startLiveSession(context, createLiveSession(context).id);

    expect(getNextLiveSession(context)).toMatchObject({
      status: 'live',
      startsAt: TEST_START_TIME,
    });
  });

  it.each(['scheduled', 'live'])('ends a %s session whose start time has passed', (status) => {
    const context = createTestContext();
    const { id } = createLiveSession(context, { status, startsAt: '2027-01-08T11:00:00.000Z' });

    expect(endLiveSession(context, id)).toMatchObject({
      status: 'ended',
      endedAt: TEST_START_TIME,
    });
  });

  it('refuses to end a session before its start time', () => {
    const context = createTestContext();
    const { id } = createLiveSession(context);

    expect(() => endLiveSession(context, id)).toThrow('Cancel it instead');
  });

  it('withdraws a cancelled session', () => {
    const context = createTestContext();

    cancelLiveSession(context, createLiveSession(context).id);

    expect(getNextLiveSession(context)).toBeNull();
  });

  it.each([
    ['start', startLiveSession],
    ['end', endLiveSession],
    ['cancellation', cancelLiveSession],
  ])('ignores a repeated %s', (_name, changeStatus) => {
    const context = createTestContext();
    const { id } = createLiveSession(context, { startsAt: TEST_START_TIME });
    const session = changeStatus(context, id);
    advanceClock(context, { minutes: 5 });

    expect(changeStatus(context, id)).toEqual(session);
  });

  it.each([
    ['start', 'ended', startLiveSession],
    ['start', 'cancelled', startLiveSession],
    ['end', 'cancelled', endLiveSession],
    ['cancel', 'ended', cancelLiveSession],
  ])('refuses to %s a session that is %s', (_name, status, changeStatus) => {
    const context = createTestContext();
    const { id } = createEndedLiveSession(context, { status });

    expect(() => changeStatus(context, id)).toThrow(status);
  });
});

describe('maximum duration', () => {
  it('leaves a session running for under six hours', () => {
    const context = createTestContext();
    const { id } = createLiveSession(context, { status: 'live', startsAt: TEST_START_TIME });

    runLiveJobsAfter(context, { hours: 5, minutes: 59 });

    expect(requireLiveSession(context, id).status).toBe('live');
  });

  it.each(['scheduled', 'live'])(
    'ends a %s session at six hours, even after downtime',
    (status) => {
      const context = createTestContext();
      const { id } = createLiveSession(context, { status, startsAt: '2027-01-08T12:00:00.000Z' });

      runLiveJobsAfter(context, { hours: 9 });

      expect(requireLiveSession(context, id)).toMatchObject({
        status: 'ended',
        endedAt: '2027-01-08T18:00:00.000Z',
      });
    },
  );
});

it('accepts the trade name Golden Healer in a session title', () => {
  const result = liveSessionInputSchema.safeParse({ ...INPUT, title: 'Golden Healer night' });

  expect(result.success).toBe(true);
});
