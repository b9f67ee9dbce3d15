import type { Point } from '@tds/contract';
import { useStore } from 'zustand';
import { composer, drafts, movePin, startDraftAt } from '@/services/activity-draft';

export interface Composer {
  open: boolean;
  /** Null unless the composer is open. */
  pin: Point | null;
  startAt(pin: Point): void;
  movePin(pin: Point): void;
}

const startAt = (pin: Point): void => void startDraftAt(pin);

/** The map's side of the composer. */
export function useComposer(): Composer {
  const { open } = useStore(composer);
  const pin = useStore(drafts, ({ draft }) => draft?.pin ?? null);
  return { open, pin: open ? pin : null, startAt, movePin };
}
