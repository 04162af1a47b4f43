import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useKeyboardTop } from './useKeyboardTop';

interface FocusedFieldScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  /** Takes the layout of a direct child of the scroll view. */
  recordFieldLayout: (fieldName: string, event: LayoutChangeEvent) => void;
  setFocusedField: (fieldName: string) => void;
}

/**
 * Scrolls the focused field to the top when the keyboard opens or the form is submitted.
 * The system reveals only the caret's line, which leaves the field's error or counter hidden.
 */
export function useFocusedFieldScroll(submitCount: number): FocusedFieldScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<string, number>());
  const isKeyboardOpen = useKeyboardTop() < Infinity;
  const [focusedField, setFocusedField] = useState('');

  useEffect(() => {
    const y = offsetsRef.current.get(focusedField);
    if (y !== undefined && (isKeyboardOpen || submitCount > 0))
      scrollViewRef.current?.scrollTo({ y });
  }, [focusedField, isKeyboardOpen, submitCount]);

  return {
    scrollViewRef,
    recordFieldLayout: (fieldName, { nativeEvent }) =>
      offsetsRef.current.set(fieldName, nativeEvent.layout.y),
    setFocusedField,
  };
}
