import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { DAY, NIGHT, type Palette } from '@/constants/theme';

// In a browser `useColorScheme` subscribes anew on every render, and can miss the change from day to night.
function subscribe(onChange: () => void): () => void {
  const listener = Appearance.addChangeListener(onChange);
  return () => listener.remove();
}

/** For what a class cannot colour: icons, gradients, drawings and maps. */
export function usePalette(): Palette {
  return useSyncExternalStore(subscribe, () => (Appearance.getColorScheme() === 'dark' ? NIGHT : DAY));
}
