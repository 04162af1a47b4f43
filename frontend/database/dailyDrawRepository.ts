import type { DailyDraw } from '@/api/generated/endpoints';
import type { JournalDraw } from '@/types/journal';
import type { OwnerId } from '@/types/session';
import type { Transaction } from './Database';

const DRAW_COLUMNS = 'owner_id, date, crystal_id, question_id, answer, answered_at, sync_status';

/** Newest first. */
export function readDraws(transaction: Transaction, ownerId: OwnerId): Promise<JournalDraw[]> {
  return transaction.getAllAsync(
    `SELECT owner_id AS ownerId, date, crystal_id AS crystalId, question_id AS questionId, answer,
       answered_at AS answeredAt, sync_status AS syncStatus
     FROM daily_draws WHERE owner_id = ? ORDER BY date DESC`,
    [ownerId],
  );
}

/** Does nothing if the owner already has a draw for that date. */
export async function insertDraw(
  transaction: Transaction,
  draw: Pick<JournalDraw, 'ownerId' | 'date' | 'crystalId' | 'questionId'>,
): Promise<void> {
  await transaction.runAsync(
    `INSERT OR IGNORE INTO daily_draws (${DRAW_COLUMNS}) VALUES (?, ?, ?, ?, '', NULL, 'new')`,
    [draw.ownerId, draw.date, draw.crystalId, draw.questionId],
  );
}

export async function writeDraw(transaction: Transaction, draw: JournalDraw): Promise<void> {
  await transaction.runAsync(
    `REPLACE INTO daily_draws (${DRAW_COLUMNS}) VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      draw.ownerId,
      draw.date,
      draw.crystalId,
      draw.questionId,
      draw.answer,
      draw.answeredAt,
      draw.syncStatus,
    ],
  );
}

/** Skips each date that the owner already has. */
async function insertServerDraws(
  transaction: Transaction,
  ownerId: OwnerId,
  serverDraws: DailyDraw[],
): Promise<void> {
  await transaction.runAsync(
    `INSERT OR IGNORE INTO daily_draws (${DRAW_COLUMNS})
     SELECT ?, value ->> 'date', value ->> 'crystalId', value ->> 'questionId', value ->> 'answer',
       value ->> 'answeredAt', 'synced'
     FROM json_each(?)`,
    [ownerId, JSON.stringify(serverDraws)],
  );
}

/** Replaces each uploaded draw with the server's version, unless it was edited during the upload. */
export async function replaceUploadedDraws(
  transaction: Transaction,
  ownerId: OwnerId,
  uploadedDraws: JournalDraw[],
  serverDraws: DailyDraw[],
): Promise<void> {
  for (const { date, answeredAt } of uploadedDraws) {
    await transaction.runAsync(
      'DELETE FROM daily_draws WHERE owner_id = ? AND date = ? AND answered_at IS ?',
      [ownerId, date, answeredAt],
    );
  }
  await insertServerDraws(transaction, ownerId, serverDraws);
}

/** Makes the owner's synced draws equal to the server's whole history. Unsynced draws are kept. */
export async function replaceSyncedDraws(
  transaction: Transaction,
  ownerId: OwnerId,
  serverDraws: DailyDraw[],
): Promise<void> {
  await transaction.runAsync(
    `DELETE FROM daily_draws WHERE owner_id = ? AND sync_status = 'synced'`,
    [ownerId],
  );
  await insertServerDraws(transaction, ownerId, serverDraws);
}

export async function deleteDraws(transaction: Transaction, ownerId: OwnerId): Promise<void> {
  await transaction.runAsync('DELETE FROM daily_draws WHERE owner_id = ?', [ownerId]);
}

/** Their unsynced draws exist nowhere else, so those stay until their owner signs in again. */
export async function deleteSyncedDrawsOfOtherOwners(
  transaction: Transaction,
  ownerId: OwnerId,
): Promise<void> {
  await transaction.runAsync(
    `DELETE FROM daily_draws WHERE owner_id <> ? AND sync_status = 'synced'`,
    [ownerId],
  );
}

/** Where both have a date, the owner's crystal stays and the guest's answer is appended. */
export async function moveGuestDraws(transaction: Transaction, ownerId: OwnerId): Promise<void> {
  if (ownerId === 'guest') return;
  await transaction.runAsync(
    `INSERT INTO daily_draws (${DRAW_COLUMNS})
     SELECT ?, date, crystal_id, question_id, answer, answered_at, 'new'
     FROM daily_draws WHERE owner_id = 'guest'
     ON CONFLICT DO UPDATE SET
       question_id = iif(answer = '', excluded.question_id, question_id),
       answer = iif(answer = '', excluded.answer, answer || '\n\n' || excluded.answer),
       answered_at = max(coalesce(answered_at, ''), excluded.answered_at),
       sync_status = iif(sync_status = 'new', 'new', 'edited')
     WHERE excluded.answer <> ''`,
    [ownerId],
  );
  await deleteDraws(transaction, 'guest');
}
