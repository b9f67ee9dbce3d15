import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button. Returns the function that gives it back. */
export function takeBackButton(onPress: () => void): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => back.remove();
}

/** The same while mounted. The latest handler has the button, so keep `onPress` stable. */
export function useBackButton(onPress: () => void): void {
  useEffect(() => takeBackButton(onPress), [onPress]);
}
