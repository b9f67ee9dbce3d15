import { haversineKm, type Point } from '@tds/contract';
import type { Draft } from './draft-shape';

/** A name that the host typed is taken to be true this far from where they typed it. */
const LABEL_REACH_KM = 1;

export interface PinSource {
  /** The name of the stop or exit that was picked. */
  label?: string;
  /** The pin is where the phone is. */
  fromDot?: boolean;
}

export function withPin(draft: Draft, { lat, lng }: Point, { label, fromDot }: PinSource = {}): Draft {
  const { placeLabel, labelPin = draft.pin, labelPicked } = draft;
  const pin = { lat, lng };
  const moved = { ...draft, pin, fromDot, zone: fromDot ? undefined : draft.zone };
  if (label) return { ...withLabel(moved, label), labelPicked: true };
  if (labelPicked) return withLabel(moved, null);
  if (!placeLabel?.trim()) return moved;
  return haversineKm(labelPin, pin) > LABEL_REACH_KM
    ? { ...withLabel(moved, null), clearedLabel: placeLabel }
    : { ...moved, labelPin };
}

/** Null lets the label follow the pin. */
export function withLabel(draft: Draft, placeLabel: string | null): Draft {
  return { ...draft, placeLabel, labelPin: undefined, labelPicked: undefined, clearedLabel: undefined };
}
