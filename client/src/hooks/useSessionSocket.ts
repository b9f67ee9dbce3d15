import { useEffect } from 'react';
import { useStore } from 'zustand';
import { session } from '@/services/session';
import { openSocket } from '@/services/socket';

export function useSessionSocket(): void {
  const { token } = useStore(session);
  useEffect(() => (token ? openSocket(token) : undefined), [token]);
}
