import { useLayoutEffect } from 'react';

/** Longer than a double tap, and than a thumb needs to stop once it is on its way. */
export const REST_MS = 400;

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Control {
  /** Where it is in the window now. */
  box(): Box | undefined;
  /** Makes it ignore taps for `REST_MS`. */
  rest(): void;
}

const EVERYWHERE: Box = { left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity };

const controls = new Set<Control>();
/** Where a tap that was meant for another control may still land. */
const aimedAt = new Set<{ box?: Box }>();
let lastTapped: Control | undefined;
/** While React commits a change that removes controls: those controls, and where all of them were before. */
let change: { gone: Control[]; before: Map<Control, Box | undefined> } | undefined;

function overlap(a?: Box, b?: Box): boolean {
  return Boolean(a && b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom);
}

function aimAt(box?: Box): void {
  const aim = { box };
  aimedAt.add(aim);
  setTimeout(() => aimedAt.delete(aim), REST_MS);
}

function restSuccessors(): void {
  const { gone, before } = change!;
  change = undefined;
  for (const control of controls) {
    const now = control.box();
    // One that lay there already, as a bar does over a list, has taken no place, unless the tap itself uncovered it.
    const succeeds = (other: Control): boolean =>
      overlap(now, before.get(other)) && (other === lastTapped || !overlap(before.get(control), before.get(other)));
    if (gone.some(succeeds)) control.rest();
  }
}

export function noteTapped(control: Control): void {
  lastTapped = control;
  aimAt(control.box());
}

export function noteMounted(control: Control): void {
  controls.add(control);
  const box = aimedAt.size > 0 ? control.box() : undefined;
  if ([...aimedAt].some((aim) => overlap(aim.box, box))) control.rest();
}

/** Call it from a layout effect's clean-up, while the control can still be measured. */
export function noteGone(control: Control): void {
  if (!change) {
    change = { gone: [], before: new Map([...controls].map((each) => [each, each.box()])) };
    void Promise.resolve().then(restSuccessors);
  }
  change.gone.push(control);
  aimAt(change.before.get(control));
  controls.delete(control);
}

function restAll(): void {
  aimAt(EVERYWHERE);
  for (const control of controls) control.rest();
}

/** For what lies over the screen, as a sheet, a dialog or a call does. Every control rests when it comes and goes. */
export function useCover(): void {
  useLayoutEffect(() => {
    restAll();
    return restAll;
  }, []);
}

/** Whether a cover has only just come or gone. For a target that is no `Tappable`, such as a sheet's backdrop. */
export function screenRests(): boolean {
  return [...aimedAt].some(({ box }) => box === EVERYWHERE);
}
