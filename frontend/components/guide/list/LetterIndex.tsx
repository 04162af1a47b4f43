import { useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Text } from '@/components/ui/Text';
import { TYPE_SCALE } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useLetterDrag } from '@/hooks/useLetterDrag';
import { LetterPreview } from './LetterPreview';

const MAX_LETTER_HEIGHT = 20;
const MIN_LETTER_HEIGHT = 9;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LetterIndexProps {
  letters: string[];
  currentLetter: string | undefined;
  onSelect: (letter: string) => void;
}

/** The A to Z strip over the right edge of its parent. Tap it, drag it or adjust it like a slider. */
export function LetterIndex({ letters, currentLetter, onSelect }: LetterIndexProps): ReactNode {
  const bottom = useBottomPadding();
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const letterHeight = Math.min(MAX_LETTER_HEIGHT, Math.floor(availableHeight / letters.length));
  const { gesture, draggedLetter } = useLetterDrag(letters, letterHeight, onSelect);
  const currentIndex = Math.max(0, letters.indexOf(draggedLetter ?? currentLetter ?? ''));

  function selectAdjacentLetter({ nativeEvent }: AccessibilityActionEvent): void {
    const letter = letters[currentIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
    if (letter) onSelect(letter);
  }

  return (
    <View
      pointerEvents="box-none"
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
      className="absolute right-0 top-1 z-10 justify-center"
      style={{ bottom }}
    >
      {letterHeight >= MIN_LETTER_HEIGHT && (
        <GestureDetector gesture={gesture}>
          <View
            accessible
            // role="slider" does not set the adjustable trait on iOS.
            accessibilityRole="adjustable"
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={selectAdjacentLetter}
            aria-label="Letter index"
            aria-valuemin={0}
            aria-valuemax={letters.length - 1}
            aria-valuenow={currentIndex}
            aria-valuetext={letters[currentIndex]}
            className="w-11 pl-5"
          >
            {letters.map((letter, index) => (
              <Text
                key={letter}
                variant="label"
                color={index === currentIndex ? 'foreground' : 'accentForeground'}
                allowFontScaling={false}
                className="text-center"
                style={{
                  height: letterHeight,
                  lineHeight: letterHeight,
                  fontSize: Math.min(TYPE_SCALE.overline.fontSize, letterHeight - 1),
                }}
              >
                {letter}
              </Text>
            ))}
            {draggedLetter && (
              <LetterPreview letter={draggedLetter} centerY={(currentIndex + 0.5) * letterHeight} />
            )}
          </View>
        </GestureDetector>
      )}
    </View>
  );
}
