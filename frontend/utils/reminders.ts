import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subMinutes } from 'date-fns/subMinutes';
import type { LiveSession } from '@/api/generated/endpoints';
import type { LiveEvent, LocalNotification, Reminder } from '@/types/notification';
import type { Settings } from '@/types/settings';
import { formatCount } from './counts';
import { formatTime } from './dateFormatting';
import { formatLocalDate } from './localDate';
import { getNextFullMoon } from './moonPhase';

/** iOS keeps only 64 pending notifications. */
const MAX_REMINDER_COUNT = 48;
const FULL_MOON_COUNT = 6;
const FULL_MOON_REMINDER_HOUR = 18;
const RESERVATION_LEAD_MINUTES = [120, 15];

interface ReminderInputs {
  settings: Pick<Settings, 'liveReminders' | 'liveReminderMinutes' | 'fullMoonReminder'>;
  liveEvents: LiveEvent[];
  /** The ids of reminders that were scheduled for a time that has passed. */
  firedIds: Set<string>;
  /** How far the server's clock is ahead of `now`. */
  clockOffsetMs: number;
  now: Date;
}

/** "30 minutes" or "2 hours" */
export function formatLeadTime(minutes: number): string {
  return minutes < minutesInHour
    ? formatCount(minutes, 'minute')
    : formatCount(minutes / minutesInHour, 'hour');
}

/** Returns 18:00 on the first full moon day that is on or after the local day of `date`. */
function getFullMoonReminderDate(date: Date): Date {
  return setHours(startOfDay(getNextFullMoon(startOfDay(date))), FULL_MOON_REMINDER_HOUR);
}

function listFullMoonReminders(now: Date): Reminder[] {
  const reminders: Reminder[] = [];
  let date = getFullMoonReminderDate(now);
  while (reminders.length < FULL_MOON_COUNT) {
    const targetId = formatLocalDate(date);
    reminders.push({
      id: `fullMoon:${targetId}`,
      kind: 'fullMoon',
      targetId,
      date,
      title: 'Full moon tonight',
      body: 'Look up after sunset, or open your moon calendar.',
    });
    date = getFullMoonReminderDate(addDays(date, 1));
  }
  return reminders;
}

/** States a clock time, which stays true when Android defers the alarm. */
function describeLiveEvent(event: LiveEvent): Pick<Reminder, 'title' | 'body'> {
  const time = formatTime(new Date(event.occursAt));
  return event.kind === 'liveSession'
    ? { title: `Live sale starts at ${time}`, body: event.subject }
    : { title: `Your claim is held until ${time}`, body: `Check out to keep ${event.subject}.` };
}

/** Uses the first lead time that is still ahead, so an event at short notice has a reminder too. */
function createLiveReminder(
  event: LiveEvent,
  { settings, firedIds, clockOffsetMs, now }: ReminderInputs,
): Reminder | null {
  const { kind, liveSessionId, occursAt } = event;
  // The id includes the time, so an event that moves after its reminder has fired gets another.
  const id = `${kind}:${liveSessionId}:${occursAt}`;
  // Whole minutes, so that jitter in the estimate does not move the reminder.
  const offsetMinutes = Math.round(clockOffsetMs / millisecondsInMinute);
  const leadMinutes =
    kind === 'liveSession' ? [settings.liveReminderMinutes, 0] : RESERVATION_LEAD_MINUTES;
  const dates = leadMinutes.map((minutes) => subMinutes(occursAt, minutes + offsetMinutes));
  const date = firedIds.has(id) ? dates[0] : dates.find((candidate) => candidate > now);
  return date ? { id, kind, targetId: liveSessionId, date, ...describeLiveEvent(event) } : null;
}

/**
 * Computes the reminders that should exist, soonest first. One whose date has just passed is still
 * listed, because Android may have deferred it and it must not be cancelled.
 */
export function listExpectedReminders(inputs: ReminderInputs): Reminder[] {
  const { settings, liveEvents, now } = inputs;
  const liveReminders = liveEvents
    .filter(({ kind }) => kind === 'liveReservation' || settings.liveReminders)
    .flatMap((event) => createLiveReminder(event, inputs) ?? []);
  const fullMoonReminders = settings.fullMoonReminder ? listFullMoonReminders(now) : [];
  return [...liveReminders, ...fullMoonReminders]
    .sort((first, second) => first.date.getTime() - second.date.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}

/**
 * Returns an alert for each session that is on although none of its reminders has fired, because
 * it started early or was announced after the previous sync.
 */
export function listOnNowAlerts(
  sessions: LiveSession[],
  firedIds: Set<string>,
  serverNowMs: number,
): LocalNotification[] {
  return sessions
    .filter(({ startsAt }) => Date.parse(startsAt) <= serverNowMs)
    .filter(({ id }) => ![...firedIds].some((firedId) => firedId.startsWith(`liveSession:${id}:`)))
    .map(({ id, title }) => ({
      id: `liveSession:${id}:onNow`,
      kind: 'liveSession',
      targetId: id,
      title: 'A live sale is on now',
      body: title,
    }));
}
