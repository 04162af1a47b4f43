import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { saveDrawAnswer } from '@/store/games/drawThunks';
import type { JournalDraw } from '@/types/journal';
import { useAppDispatch } from './useAppStore';

interface AnswerDraft {
  text: string;
  setText: (text: string) => void;
  /** Saves `text` and ends the edit. If it cannot be stored, the draft is kept. */
  commitDraft: () => Promise<void>;
}

/** Buffers an edit of the answer of `draw`. It also saves on unmount and when the app is left. */
export function useAnswerDraft(draw: JournalDraw): AnswerDraft {
  const dispatch = useAppDispatch();
  const [draftText, setDraftText] = useState<string | null>(null);

  async function saveDraft(): Promise<boolean> {
    if (draftText === null || draftText.trim() === draw.answer) return true;
    return dispatch(saveDrawAnswer(draw, draftText));
  }

  async function commitDraft(): Promise<void> {
    if (await saveDraft()) setDraftText(null);
  }

  const handleInterruption = useEffectEvent(saveDraft);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => handleInterruption());
    return () => {
      subscription.remove();
      void handleInterruption();
    };
  }, []);

  return { text: draftText ?? draw.answer, setText: setDraftText, commitDraft };
}
