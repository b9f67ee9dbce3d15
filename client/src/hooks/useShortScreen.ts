import { useWindowDimensions } from 'react-native';

const SHORT = 720;

/** Whether a screen should tighten its spacing to keep its main action in sight. */
export function useShortScreen(): boolean {
  return useWindowDimensions().height < SHORT;
}
