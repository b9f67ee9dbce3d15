import { createContext, use, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, Pressable, type GestureResponderEvent, type PressableProps, type View } from 'react-native';
import { noteGone, noteMounted, noteTapped, REST_MS, type Control } from './tap-guard';

/** A row's place in its list. A list moves and reuses its rows without unmounting them. */
export const RowIndex = createContext<number | undefined>(undefined);

export interface TappableProps extends PressableProps {
  /** Names what a tap does, if the label does not. When it changes, this counts as another control. */
  action?: string;
  /** For a stepper or a tab, where every tap counts and none does harm. */
  repeatable?: boolean;
}

/**
 * The app's only `Pressable`. For a moment after it is tapped, or takes another control's place, it ignores taps and is
 * `aria-disabled`. It is not `disabled`, which would drop the keyboard's focus and pass the tap to what lies behind.
 */
export function Tappable({ action, repeatable, onPress, disabled, ...props }: TappableProps): ReactElement {
  const view = useRef<View>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [resting, setResting] = useState(false);
  const [control] = useState<Control>(() => ({
    box: () => view.current?.getBoundingClientRect(),
    rest() {
      clearTimeout(timer.current);
      setResting(true);
      timer.current = setTimeout(() => {
        timer.current = undefined;
        setResting(false);
      }, REST_MS);
    },
  }));
  useLayoutEffect(() => {
    noteMounted(control);
    return () => noteGone(control);
  }, [control]);

  const identity = `${use(RowIndex)} ${action ?? props['aria-label']}`;
  const known = useRef(identity);
  useLayoutEffect(() => {
    if (known.current !== identity) control.rest();
    known.current = identity;
  }, [control, identity]);

  const deaf = Boolean(disabled) || (resting && !repeatable);
  useLayoutEffect(() => {
    // The browser's Pressable takes this attribute from `disabled` alone.
    if (Platform.OS === 'web') (view.current as unknown as Element).ariaDisabled = deaf ? 'true' : null;
  }, [deaf, disabled]);

  function press(event: GestureResponderEvent): void {
    if (!repeatable) {
      if (timer.current) return;
      noteTapped(control);
      control.rest();
    }
    onPress?.(event);
  }

  return <Pressable {...props} ref={view} disabled={disabled || undefined} aria-disabled={deaf} onPress={press} />;
}
