import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useGoBack } from './useGoBack';

export interface UnsavedChangesGuard {
  isConfirmationOpen: boolean;
  closeConfirmation: () => void;
  /** Continues the navigation that opened the confirmation. */
  discardChanges: () => void;
  /** Goes back without a confirmation. */
  closeScreen: () => void;
  isClosing: boolean;
}

/** Intercepts every way of leaving the screen while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const blockedActionRef = useRef<NavigationAction>(null);
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isClosing, ({ data }) => {
    blockedActionRef.current = data.action;
    Keyboard.dismiss();
    setIsConfirmationOpen(true);
  });

  // In an effect, because usePreventRemove only stops intercepting after the next render.
  useEffect(() => {
    if (!isClosing) return;
    if (blockedActionRef.current) navigation.dispatch(blockedActionRef.current);
    else goBack();
  }, [isClosing, navigation, goBack]);

  return {
    isConfirmationOpen,
    isClosing,
    closeConfirmation: () => setIsConfirmationOpen(false),
    discardChanges: () => setIsClosing(true),
    closeScreen() {
      blockedActionRef.current = null;
      setIsClosing(true);
    },
  };
}
