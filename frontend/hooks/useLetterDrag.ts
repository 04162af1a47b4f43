import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { playSelectionHaptic } from '@/services/haptics';

interface LetterDrag {
  gesture: PanGesture;
  /** The letter under the pointer, for as long as the pointer is down. */
  draggedLetter: string | undefined;
}

/** Calls `onSelect` as the pointer reaches each letter of a column of equally tall `letters`. */
export function useLetterDrag(
  letters: string[],
  letterHeight: number,
  onSelect: (letter: string) => void,
): LetterDrag {
  const [draggedLetter, setDraggedLetter] = useState<string>();

  function selectLetterAt({ y }: { y: number }): void {
    const index = Math.min(letters.length - 1, Math.max(0, Math.floor(y / letterHeight)));
    const letter = letters[index];
    if (!letter || letter === draggedLetter) return;
    setDraggedLetter(letter);
    playSelectionHaptic();
    onSelect(letter);
  }

  const gesture = Gesture.Pan()
    .withTestId('letter-drag')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(selectLetterAt)
    .onUpdate(selectLetterAt)
    .onFinalize(() => setDraggedLetter(undefined));

  return { gesture, draggedLetter };
}
