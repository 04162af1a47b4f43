import { deleteDraws, insertDraw, moveGuestDraws, writeDraw } from '@/database/dailyDrawRepository';
import { markGuestDrawsDeclined } from '@/database/journalAccountRepository';
import { showErrorToast } from '@/services/toast';
import { generateUuid } from '@/services/uuid';
import { selectOwnerId } from '@/store/account/sessionSlice';
import { selectCrystals } from '@/store/guide/catalogueSlice';
import type { AppThunk } from '@/store/types';
import { trackUsageEvent } from '@/store/usageEvents';
import type { JournalDraw } from '@/types/journal';
import { chooseDraw } from '@/utils/dailyDraw';
import { getOwnerId } from '@/utils/ownerId';
import { describeStorageError } from '@/utils/storageError';
import { getNextTimestamp } from '@/utils/timestamps';
import { selectDailyQuestions, selectDraws } from './journalSlice';
import { updateJournal, type JournalWrite } from './journalThunks';
import { syncJournal } from './syncThunks';

/** Resolves to whether the change is stored on the device. A failure shows a toast. */
type SaveThunk = AppThunk<Promise<boolean>>;

function saveJournalChange(writeRows: JournalWrite): SaveThunk {
  return async (dispatch, getState) => {
    try {
      await dispatch(updateJournal(selectOwnerId(getState()), writeRows));
    } catch (error) {
      showErrorToast(`We couldn’t update your journal. ${describeStorageError(error)}`);
      return false;
    }
    void dispatch(syncJournal());
    return true;
  };
}

/** Draws the card for the local date `date`. A date that already has a card keeps it. */
export function drawDailyCard(date: string): SaveThunk {
  return async (dispatch, getState) => {
    const ownerId = selectOwnerId(getState());
    const { crystalId, questionId } = chooseDraw({
      // A customer's devices choose alike, so that a sync does not replace a card already seen.
      seed: ownerId === 'guest' ? generateUuid() : `${ownerId}/${date}`,
      crystals: selectCrystals(getState()),
      questions: selectDailyQuestions(getState()),
      previousDraws: selectDraws(getState()),
    });
    if (crystalId === null) {
      showErrorToast('We’re still filling the guide. Please come back soon.');
      return false;
    }
    const isSaved = await dispatch(
      saveJournalChange((transaction) =>
        insertDraw(transaction, { ownerId, date, crystalId, questionId }),
      ),
    );
    if (isSaved) dispatch(trackUsageEvent('daily_card_drawn'));
    return isSaved;
  };
}

/** Writes to the journal of `draw.ownerId`, even if that account has since signed out. */
export function saveDrawAnswer(draw: JournalDraw, answer: string): SaveThunk {
  // The server keeps the newest answer, so an edit must outrank the last one on a slow clock too.
  const answeredAt = getNextTimestamp(draw.answeredAt, new Date());
  const syncStatus = draw.syncStatus === 'new' ? 'new' : 'edited';
  return saveJournalChange((transaction) =>
    writeDraw(transaction, { ...draw, answer: answer.trim(), answeredAt, syncStatus }),
  );
}

export function importGuestDraws(): SaveThunk {
  return saveJournalChange(moveGuestDraws);
}

export function declineGuestDraws(): SaveThunk {
  return saveJournalChange(markGuestDrawsDeclined);
}

/** Deletes the device's copy of a customer's journal, including draws that were never uploaded. */
export function eraseJournal(customerId: string): SaveThunk {
  return saveJournalChange((transaction) => deleteDraws(transaction, getOwnerId(customerId)));
}
