import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while mounted. The latest handler has it, so keep `onPress` stable. */
export function useBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => back.remove();
  }, [onPress]);
}
