import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';

/** A whole screen that ends where the keyboard begins. Android draws edge to edge, so it does not shrink the window. */
export function KeyboardRoom(props: ViewProps): ReactElement {
  const open = useKeyboardOpen();
  // Android reports a closed keyboard as lying the height of the system's bars above the screen's edge.
  return <KeyboardAvoidingView behavior="padding" enabled={open || Platform.OS === 'ios'} {...props} />;
}
