import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Returns the screen height that is left above the keyboard, or Infinity while it is hidden. */
export function useKeyboardTop(): number {
  const [keyboardTop, setKeyboardTop] = useState(Infinity);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) =>
        setKeyboardTop(event.endCoordinates.screenY),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardTop(Infinity)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return keyboardTop;
}
