import { expect, it } from 'vitest';
import {
  ensureCurrentChallenge,
  listScheduledChallenges,
  readChallengeFile,
  scheduleChallenge,
  unscheduleChallenge,
} from '../../src/services/games/challenge.service.ts';
import { addCalendarDays } from '../../src/utils/calendarDate.ts';
import { challengeContentSchema } from '../../src/validators/challenge.validator.ts';
import { createTestContext, startTestServer } from '../support/testServer.ts';

function buildChallenge(overrides = {}) {
  return {
    weekKey: '2027-W01',
    title: 'Staff challenge',
    description: 'Draw three cards.',
    goal: { type: 'drawCards', targetCount: 3 },
    ...overrides,
  };
}

it('rotates through every launch challenge, across week 53', () => {
  const context = createTestContext();
  const expectedTitles = readChallengeFile().map(({ title }) => title);

  const titles = expectedTitles.map((_, weekIndex) => {
    context.setNow(addCalendarDays('2026-12-01', weekIndex * 7));
    return ensureCurrentChallenge(context).title;
  });

  expect(titles.sort()).toEqual(expectedTitles.sort());
});

it('serves a guest the challenge that staff publish during the week', async () => {
  const { context, guestClient } = await startTestServer();
  ensureCurrentChallenge(context);

  scheduleChallenge(context, buildChallenge());

  expect((await guestClient.get('/challenges/current')).body).toMatchObject({
    week: { weekKey: '2027-W01' },
    title: 'Staff challenge',
    goal: { type: 'drawCards', targetCount: 3 },
  });
});

it('serves a scheduled challenge only in its week', () => {
  const context = createTestContext();
  scheduleChallenge(context, buildChallenge({ weekKey: '2027-W02' }));

  const isServedByWeek = ['2027-01-10', '2027-01-11', '2027-01-18'].map((date) => {
    context.setNow(date);
    return ensureCurrentChallenge(context).title === 'Staff challenge';
  });

  expect(isServedByWeek).toEqual([false, true, false]);
});

it('unschedules the challenge of one week', () => {
  const context = createTestContext();
  scheduleChallenge(context, buildChallenge({ weekKey: '2027-W02' }));
  scheduleChallenge(context, buildChallenge({ weekKey: '2027-W03' }));

  unscheduleChallenge(context, '2027-W02');

  expect(listScheduledChallenges(context)).toMatchObject([{ weekKey: '2027-W03' }]);
});

it('refuses a week that has closed', () => {
  const challenge = buildChallenge({ weekKey: '2026-W53' });

  expect(() => scheduleChallenge(createTestContext(), challenge)).toThrow('is over');
});

it('refuses a goal that cannot be met in a week', () => {
  const goal = { type: 'drawCards', targetCount: 8 };

  expect(challengeContentSchema.shape.goal.safeParse(goal).error.issues).toMatchObject([
    { path: ['targetCount'], message: 'Enter a whole number from 1 to 7' },
  ]);
});
