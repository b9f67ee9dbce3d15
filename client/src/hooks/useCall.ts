import { useEffect } from 'react';
import { useStore } from 'zustand';
import { calls } from '@/services/call';
import type { CallView } from '@/services/call/view';

export function useIncomingCalls(): void {
  useEffect(() => calls.run(), []);
}

export function useCall(): CallView {
  return useStore(calls.view);
}
