import { useStore } from 'zustand';
import { useSession } from '@/context/session';
import type { CallView } from '@/services/calls/view';

export function useCall(): CallView {
  return useStore(useSession().calls.view);
}
