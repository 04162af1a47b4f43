import isEqual from 'fast-deep-equal';
import { readLiveEvents, replaceLiveEvents } from '@/database/liveEventRepository';
import { deleteLogEntry, readFiredIds, writeLogEntry } from '@/database/notificationLogRepository';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { selectClockOffsetMs } from '@/store/live/serverClock';
import { createSerialQueue } from '@/store/serialQueue';
import { selectSettings } from '@/store/settingsSlice';
import type { AppThunk } from '@/store/types';
import type { LiveEvent, Reminder } from '@/types/notification';
import { listExpectedReminders } from '@/utils/reminders';

// An earlier run must not schedule a reminder that a later run has already ruled out.
const enqueueScheduling = createSerialQueue();

function computeExpectedReminders(): AppThunk<Promise<Reminder[]>> {
  return async (_dispatch, getState, { database }) => {
    const now = new Date();
    const liveEvents = await database.runTransaction(readLiveEvents);
    const firedIds = await database.runTransaction((transaction) => readFiredIds(transaction, now));
    const state = getState();
    return listExpectedReminders({
      settings: selectSettings(state),
      liveEvents: liveEvents.filter(
        ({ kind }) => kind === 'liveSession' || selectIsSignedIn(state),
      ),
      firedIds,
      clockOffsetMs: selectClockOffsetMs(state),
      now,
    });
  };
}

function scheduleReminder({ id, date, title, ...details }: Reminder): AppThunk {
  return async (_dispatch, _getState, { database, pushGateway }) => {
    await pushGateway.scheduleLocal(id, date, title, details);
    await database.runTransaction((transaction) => writeLogEntry(transaction, id, date));
  };
}

function cancelReminder(id: string): AppThunk {
  return async (_dispatch, _getState, { database, pushGateway }) => {
    await pushGateway.cancelLocal(id);
    await database.runTransaction((transaction) => deleteLogEntry(transaction, id));
  };
}

/** Makes the device's pending notifications match the expected reminders. It sends no request. */
export function reconcileReminders(): AppThunk {
  return enqueueScheduling(async (dispatch, _getState, { pushGateway }) => {
    const expectedReminders = await dispatch(computeExpectedReminders());
    const scheduledReminders = await pushGateway.listScheduled();
    const expectedIds = new Set(expectedReminders.map(({ id }) => id));

    for (const { id } of scheduledReminders) {
      if (!expectedIds.has(id)) await dispatch(cancelReminder(id));
    }
    if (!(await pushGateway.hasPermission())) return;
    for (const reminder of expectedReminders) {
      const isScheduled = scheduledReminders.some((scheduled) => isEqual(scheduled, reminder));
      if (!isScheduled && reminder.date > new Date()) await dispatch(scheduleReminder(reminder));
    }
  });
}

/** A force stop on Android clears the app's alarms, but their reminders are still listed. */
export function rescheduleListedReminders(): AppThunk {
  return enqueueScheduling(async (dispatch, _getState, { pushGateway }) => {
    if (!(await pushGateway.hasPermission())) return;
    for (const reminder of await pushGateway.listScheduled()) {
      await dispatch(scheduleReminder(reminder));
    }
  });
}

/**
 * Stores the latest events of `kind` and reconciles. They have their own table because the query
 * cache drops invalidated entries and is not written to disk during a background run.
 */
export function updateLiveEvents(kind: LiveEvent['kind'], events: LiveEvent[]): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.runTransaction((transaction) => replaceLiveEvents(transaction, kind, events));
    await dispatch(reconcileReminders());
  };
}
