import type { DailyDraw } from '@/api/generated/endpoints';
import type { OwnerId } from './session';

/** A daily draw as the device stores it. Streaks are derived from the dates. */
export interface JournalDraw extends Omit<DailyDraw, 'streakAfter'> {
  ownerId: OwnerId;
  /** `new` has never been uploaded. `edited` has, but with an earlier answer. */
  syncStatus: 'new' | 'edited' | 'synced';
}

export interface Journal {
  /** Newest first. */
  draws: JournalDraw[];
  /** The guest draws on a shared device that the customer has neither imported nor declined. */
  importableDrawCount: number;
}
