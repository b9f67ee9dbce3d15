import type { Me } from '@tds/contract';
import { useReplica } from '../replica/useHeld';

export function useMe(): Me {
  return useReplica(({ me }) => me);
}
