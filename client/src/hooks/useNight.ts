import { NIGHT } from '@/constants/theme';
import { usePalette } from './usePalette';

export function useNight(): boolean {
  return usePalette() === NIGHT;
}
