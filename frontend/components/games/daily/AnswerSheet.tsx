import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { useAnswerDraft } from '@/hooks/useAnswerDraft';
import type { JournalDraw } from '@/types/journal';
import { formatCount } from '@/utils/counts';
import { MAX_ANSWER_LENGTH } from '@/utils/dailyDraw';

/** The remaining length appears once it falls to this. */
const LENGTH_WARNING_THRESHOLD = 100;

interface AnswerSheetProps {
  draw: JournalDraw;
  questionText: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Edits the answer of `draw`. Closing the sheet in any way saves it. */
export function AnswerSheet({ draw, questionText, isOpen, onClose }: AnswerSheetProps): ReactNode {
  const { text, setText, commitDraft } = useAnswerDraft(draw);
  const remainingLength = MAX_ANSWER_LENGTH - text.length;

  function handleClose(): void {
    onClose();
    void commitDraft();
  }

  return (
    <Sheet
      title="Your answer"
      isOpen={isOpen}
      onClose={handleClose}
      headerAction={<TextButton label="Save" onPress={onClose} />}
    >
      <TextField
        label={questionText}
        hint={
          remainingLength > LENGTH_WARNING_THRESHOLD
            ? 'It never appears on a card you share.'
            : `${formatCount(remainingLength, 'character')} left`
        }
        placeholder="A few words are plenty"
        value={text}
        onChangeText={setText}
        maxLength={MAX_ANSWER_LENGTH}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
