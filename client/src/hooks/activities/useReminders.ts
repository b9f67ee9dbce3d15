import { router } from 'expo-router';
import { useEffect } from 'react';
import { useGate, useSession } from '@/context/session';
import { dropReminders, keepReminders } from '@/services/activities/reminders';

export function useReminders(): void {
  const [gate, session] = [useGate(), useSession()];
  useEffect(() => {
    const stop = keepReminders(session, (id) => router.navigate(`/activity/${id}`));
    return () => {
      stop();
      // Android also unmounts the app when it is closed, which is when reminders are needed.
      if (gate.state.getState().session !== session) dropReminders();
    };
  }, [gate, session]);
}
