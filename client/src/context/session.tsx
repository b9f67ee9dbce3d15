import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { thisDevice } from '@/services/device/this-device';
import type { Visit } from '@/services/session/core';
import { createGate, type Gate, type Presence } from '@/services/session/gate';
import type { Session } from '@/services/session/session';

const GateContext = createContext<Gate | null>(null);
const PresenceContext = createContext<Presence>({ turn: 0 });

/** Everything inside is mounted anew at each sign-in and sign-out, so that nothing of one driver's reaches the next. */
export function SessionProvider({ children, gate: given }: { children: ReactNode; gate?: Gate }): ReactElement | null {
  const [gate] = useState(() => given ?? createGate(thisDevice));
  const presence = useStore(gate.state);
  useEffect(() => {
    const close = given ? undefined : gate.open();
    const foreground = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => {
      foreground.remove();
      void close?.();
    };
  }, [gate, given]);

  if (!presence.visit) return null;
  return (
    <GateContext value={gate}>
      <PresenceContext key={presence.turn} value={presence}>
        <QueryClientProvider client={presence.visit.queries.client}>{children}</QueryClientProvider>
      </PresenceContext>
    </GateContext>
  );
}

export function useGate(): Gate {
  return useContext(GateContext)!;
}

export function useVisit(): Visit {
  return useContext(PresenceContext).visit!;
}

export function useSessionIfAny(): Session | undefined {
  return useContext(PresenceContext).session;
}

/** For screens behind the sign-in. */
export function useSession(): Session {
  return useSessionIfAny()!;
}
