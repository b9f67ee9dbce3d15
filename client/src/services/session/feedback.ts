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
    /** Changes that failed out of the driver's sight. They stay until read, where a toast could be missed. */
    refusals?: { subject: string; message: string }[];
  }>;
  toast(message: string, onPress?: () => void): void;
  toastError(error: Error): void;
  /** Without a message, it takes the subject's refusal away. */
  noteRefusal(subject: string, message?: string): void;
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
    noteRefusal(subject, message) {
      const others = shown.getState().refusals?.filter((refusal) => refusal.subject !== subject) ?? [];
      shown.setState({ refusals: message ? [...others, { subject, message }] : others });
    },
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
