import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import Toast from 'react-native-toast-message';
import { createStore } from 'zustand/vanilla';

export function toast(message: string, onPress?: () => void): void {
  Toast.show({ type: 'plain', text1: message, onPress: onPress ?? (() => Toast.hide()) });
  // A phone's screen reader does not read out an alert by itself.
  AccessibilityInfo.announceForAccessibility(message);
}

export function toastError(error: Error): void {
  toast(error.message);
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const dialog = createStore<{ open?: Question & { answer(yes: boolean): void } }>(() => ({}));

/** Asks in the app's own dialog, since `Alert` does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  dialog.getState().open?.answer(false);
  // The keyboard would cover the answers.
  if (Platform.OS !== 'web') Keyboard.dismiss();
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      dialog.setState({ open: undefined });
      resolve(yes);
    };
    dialog.setState({ open: { ...question, answer } });
  });
}
