import { measuresIn, type Measures } from '@/utils/units';
import { useSettings } from './useSettings';

export function useUnits(): Measures {
  return measuresIn(useSettings().units);
}
