// For the browser, which gets the app in parts. A phone has all of it from the start.
import { SECOND } from '@tds/contract';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

const RETRY_MS = 2 * SECOND;

interface Part<T> {
  code?: T;
  /** A try has failed, and the next is on its way. */
  stalled: boolean;
}

const loaders: (() => Promise<void>)[] = [];

/** A new release takes the old one's files away. This page can then go on only if the offline shell holds them. */
async function reloadIfReplaced(): Promise<void> {
  const script = document.querySelector<HTMLScriptElement>('script[defer]')!;
  const answer = await fetch(script.src, { method: 'HEAD', cache: 'no-store' }).catch(() => undefined);
  if (answer?.status === 404) location.reload();
}

/** Runs an `import()` until it succeeds. */
export async function fetchPart<T>(load: () => Promise<T>, onFailure?: () => void): Promise<T> {
  for (;;) {
    try {
      return await load();
    } catch (error) {
      if ((error as Error).name !== 'AsyncRequireError') throw error;
      onFailure?.();
      void reloadIfReplaced();
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}

/** Makes a hook of an `import()`. Unlike `React.lazy`, it recovers when the signal does. */
export function deferred<T>(load: () => Promise<T>): () => Part<T> {
  const part = createStore<Part<T>>(() => ({ stalled: false }));
  let loading: Promise<void> | undefined;
  function start(): Promise<void> {
    loading ??= fetchPart(load, () => part.setState({ stalled: true })).then((code) => part.setState({ code }));
    return loading;
  }
  loaders.push(start);
  return function usePart() {
    useEffect(() => void start(), []);
    return useStore(part);
  };
}

/** One after another, which leaves room on a weak link for what the driver asks for. */
export async function fetchDeferredParts(): Promise<void> {
  for (const load of loaders) await load();
}
