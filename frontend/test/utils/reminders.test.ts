import { createDeadlineEvent, createSessionEvent } from '@/utils/liveEvents';
import { listExpectedReminders } from '@/utils/reminders';
import { buildLiveBasket, buildLiveSession, createTimestamp } from '../support/liveFactories';

const SESSION_AT_7_PM = createSessionEvent(
  buildLiveSession({ startsAt: createTimestamp('19:00') }),
);
const DEADLINE_AT_9_PM = createDeadlineEvent(
  buildLiveBasket({ expiresAt: createTimestamp('21:00') }),
);

function listReminders({ now = createTimestamp('12:00'), settings, firedIds, ...inputs }) {
  return listExpectedReminders({
    settings: {
      liveReminders: true,
      liveReminderMinutes: 30,
      fullMoonReminder: false,
      ...settings,
    },
    liveEvents: [],
    firedIds: new Set(firedIds),
    clockOffsetMs: 0,
    now: new Date(now),
    ...inputs,
  });
}

function listTimes(inputs) {
  return listReminders(inputs).map(({ date }) => date.toISOString());
}

describe('a live session', () => {
  const liveEvents = [SESSION_AT_7_PM];
  const firedIds = listReminders({ liveEvents }).map(({ id }) => id);

  it('has a reminder at its start minus the lead time', () => {
    expect(listTimes({ liveEvents })).toEqual([createTimestamp('18:30')]);
  });

  it('states a clock time, which stays true if the alarm is deferred', () => {
    expect(listReminders({ liveEvents })).toMatchObject([
      { title: 'Live sale starts at 7 pm', body: 'Labradorite night' },
    ]);
  });

  it('has no reminder while the setting is off', () => {
    expect(listTimes({ liveEvents, settings: { liveReminders: false } })).toEqual([]);
  });

  it('has its reminder at the start when that is sooner than the lead time', () => {
    expect(listTimes({ liveEvents, now: createTimestamp('18:50') })).toEqual([
      createTimestamp('19:00'),
    ]);
  });

  it('has no reminder once it has started', () => {
    expect(listTimes({ liveEvents, now: createTimestamp('19:00') })).toEqual([]);
  });

  it('keeps the date of a reminder that has fired', () => {
    expect(listTimes({ liveEvents, firedIds, now: createTimestamp('18:31') })).toEqual([
      createTimestamp('18:30'),
    ]);
  });

  it('has a new reminder when it is postponed after the first one fired', () => {
    const postponedEvent = { ...SESSION_AT_7_PM, occursAt: createTimestamp('21:00') };

    const times = listTimes({
      liveEvents: [postponedEvent],
      firedIds,
      now: createTimestamp('18:45'),
    });

    expect(times).toEqual([createTimestamp('20:30')]);
  });

  it.each(['18:50', '19:10'])(
    'has a reminder at the start when it moves to %s after the first one fired',
    (clockTime) => {
      const movedEvent = { ...SESSION_AT_7_PM, occursAt: createTimestamp(clockTime) };

      const times = listTimes({
        liveEvents: [movedEvent],
        firedIds,
        now: createTimestamp('18:45'),
      });

      expect(times).toEqual([movedEvent.occursAt]);
    },
  );

  it('has an earlier reminder on a device whose clock is slow', () => {
    expect(listTimes({ liveEvents, clockOffsetMs: 10 * 60_000 })).toEqual([
      createTimestamp('18:20'),
    ]);
  });
});

describe('a live reservation', () => {
  const inputs = { liveEvents: [DEADLINE_AT_9_PM], settings: { liveReminders: false } };

  it('has a reminder two hours before its deadline', () => {
    expect(listTimes(inputs)).toEqual([createTimestamp('19:00')]);
  });

  it('names the deadline and the product', () => {
    expect(listReminders(inputs)).toMatchObject([
      { title: 'Your claim is held until 9 pm', body: 'Check out to keep Fluorite cubes.' },
    ]);
  });

  it('has another reminder when its deadline is extended after the first one fired', () => {
    const times = listTimes({
      liveEvents: [{ ...DEADLINE_AT_9_PM, occursAt: createTimestamp('22:00') }],
      firedIds: listReminders(inputs).map(({ id }) => id),
      now: createTimestamp('20:30'),
    });

    expect(times).toEqual([createTimestamp('21:45')]);
  });

  it('has a reminder 15 minutes before a deadline that is under two hours away', () => {
    expect(listTimes({ ...inputs, now: createTimestamp('20:00') })).toEqual([
      createTimestamp('20:45'),
    ]);
  });
});

describe('a full moon', () => {
  const settings = { fullMoonReminder: true };

  it('has a reminder at 18:00 local time, in winter and summer time', () => {
    expect(listTimes({ settings, now: '2027-01-15T12:00Z' })).toEqual([
      '2027-01-22T18:00:00.000Z',
      '2027-02-20T18:00:00.000Z',
      '2027-03-22T18:00:00.000Z',
      '2027-04-20T17:00:00.000Z',
      '2027-05-20T17:00:00.000Z',
      '2027-06-19T17:00:00.000Z',
    ]);
  });

  it('keeps its reminder in the afternoon after its exact instant', () => {
    expect(listTimes({ settings, now: '2027-01-22T15:00Z' })[0]).toBe('2027-01-22T18:00:00.000Z');
  });

  it('uses the local date when the UTC date is a day earlier', () => {
    expect(listTimes({ settings, now: '2027-09-10T12:00Z' })[0]).toBe('2027-09-16T17:00:00.000Z');
  });
});

it('keeps the soonest 48 reminders, which is under the iOS limit', () => {
  const liveEvents = Array.from({ length: 100 }, (_, index) => ({
    ...SESSION_AT_7_PM,
    liveSessionId: `session-${index}`,
    occursAt: new Date(Date.UTC(2027, 0, 16 + index, 19)).toISOString(),
  })).reverse();

  const targetIds = listReminders({ liveEvents }).map(({ targetId }) => targetId);

  expect(targetIds).toEqual(Array.from({ length: 48 }, (_, index) => `session-${index}`));
});
