import type { LiveEvent } from '@/types/notification';
import type { Transaction } from './Database';

export function readLiveEvents(transaction: Transaction): Promise<LiveEvent[]> {
  return transaction.getAllAsync<LiveEvent>(
    'SELECT kind, live_session_id AS liveSessionId, subject, occurs_at AS occursAt FROM live_events',
    [],
  );
}

/** Replaces every stored event of `kind` with `events`. */
export async function replaceLiveEvents(
  transaction: Transaction,
  kind: LiveEvent['kind'],
  events: LiveEvent[],
): Promise<void> {
  await transaction.runAsync('DELETE FROM live_events WHERE kind = ?', [kind]);
  for (const event of events) {
    await transaction.runAsync(
      'INSERT INTO live_events (kind, live_session_id, subject, occurs_at) VALUES (?, ?, ?, ?)',
      [kind, event.liveSessionId, event.subject, event.occursAt],
    );
  }
}
