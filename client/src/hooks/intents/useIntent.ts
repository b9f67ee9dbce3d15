import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/context/session';
import type { ApiError } from '@/services/connection/api-error';
import type { AnswerOf, InputOf, IntentName, Pending } from '@/services/intents/kinds';

export interface Asking<N extends IntentName> {
  /** `onDone` runs only if the driver is still on this screen. */
  ask(input: InputOf<N>, onDone?: (answer?: AnswerOf<N>) => void): void;
  /** The latest one whose outcome is not known yet, wherever it was asked for. */
  pending?: Pending<N>;
  busy: boolean;
  error?: ApiError;
}

interface Options<N extends IntentName> {
  /** Picks the intents that this control stands for. */
  about?(input: InputOf<N>): boolean;
  /** The screen shows `error` itself. Otherwise a refusal is a toast. */
  inPlace?: boolean;
}

export function usePending<N extends IntentName>(kind: N, about?: Options<N>['about']): Pending<N> | undefined {
  const matches = (one: Pending): boolean => one.kind === kind && (about?.(one.input as InputOf<N>) ?? true);
  return useStore(useSession().intents.state, ({ pending }) => pending.filter(matches).at(-1) as Pending<N>);
}

/** Gives a function that says whether this component is on the screen in front. */
export function useWatched(): () => boolean {
  const navigation = useContext(NavigationContext);
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);
  return () => mounted.current && navigation?.isFocused() !== false;
}

/** A refusal to show. One for want of a connection goes once a new one is made. */
export function useRefusal(): [ApiError | undefined, (error?: ApiError) => void] {
  const { socket } = useSession();
  const [error, setError] = useState<ApiError>();
  useEffect(() => socket.onConnect(() => setError((shown) => (shown?.leavesDoubt ? undefined : shown))), [socket]);
  return [error, setError];
}

export function useIntent<N extends IntentName>(kind: N, { about, inPlace }: Options<N> = {}): Asking<N> {
  const { intents, feedback } = useSession();
  const pending = usePending(kind, about);
  const watched = useWatched();
  const [error, setError] = useRefusal();

  async function ask(input: InputOf<N>, onDone?: (answer?: AnswerOf<N>) => void): Promise<void> {
    setError(undefined);
    const outcome = await intents.ask(kind, input, watched);
    if (!watched()) return;
    if (outcome.done) onDone?.(outcome.answer);
    else if (inPlace) setError(outcome.error);
    else feedback.toastError(outcome.error);
  }

  return { ask, pending, busy: pending !== undefined, error };
}
