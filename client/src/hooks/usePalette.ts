import { useColorScheme } from 'react-native';
import { DAY, NIGHT, type Palette } from '@/constants/theme';

/** For what a class cannot colour: icons, gradients, drawings and maps. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? NIGHT : DAY;
}
