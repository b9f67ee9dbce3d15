import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Only iOS tells beforehand, which lets a layout move along with the keyboard. */
const TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';

/** Always false in a browser, which reports no keyboard. */
export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${TENSE}Show`, () => setOpen(true)),
      Keyboard.addListener(`keyboard${TENSE}Hide`, () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return open;
}
