import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface OpenQuestion extends Question {
  answer(yes: boolean): void;
}

export interface Feedback {
  shown: StoreApi<{
    toast?: { message: string; onPress?(): void };
    question?: OpenQuestion;
  }>;
  toast(message: string, onPress?: () => void): void;
  toastError(error: Error): void;
  /** Asks in the app's own dialog, since `Alert` does nothing in a browser. */
  confirm(question: Question): Promise<boolean>;
}

export function createFeedback(): Feedback {
  const shown: Feedback['shown'] = createStore(() => ({}));
  const toast: Feedback['toast'] = (message, onPress) => shown.setState({ toast: { message, onPress } });
  return {
    shown,
    toast,
    toastError: ({ message }) => toast(message),
    confirm(question) {
      shown.getState().question?.answer(false);
      return new Promise((resolve) => {
        const answer = (yes: boolean): void => {
          shown.setState({ question: undefined });
          resolve(yes);
        };
        shown.setState({ question: { ...question, answer } });
      });
    },
  };
}
