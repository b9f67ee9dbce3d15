import type { Me } from '@tds/contract';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useSession } from '@/context/session';
import type { InputOf } from '@/services/intents/kinds';
import { useMe } from './useMe';

type Settings = Pick<Me, 'units' | 'notifications' | 'mailNotices'>;
type Change = InputOf<'changeSettings'>;

/** The account's settings, with the changes that are still on their way. */
export function useSettings(): Settings & { change(change: Change): void } {
  const { intents } = useSession();
  const { units, notifications, mailNotices } = useMe();
  const waiting = useStore(
    intents.state,
    useShallow(({ pending }) =>
      pending.flatMap(({ kind, input }) => (kind === 'changeSettings' ? (input as Change) : [])),
    ),
  );
  const settings = waiting.reduce<Settings>(
    (before, change) => ({ ...before, ...change, notifications: { ...before.notifications, ...change.notifications } }),
    { units, notifications, mailNotices },
  );
  return { ...settings, change: (change) => void intents.ask('changeSettings', change) };
}
