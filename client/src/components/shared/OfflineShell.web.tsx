import { useIsFetching } from '@tanstack/react-query';
import { SECOND } from '@tds/contract';
import { useEffect } from 'react';
import { fetchDeferredParts } from './deferred';

const QUIET_MS = 3 * SECOND;

/** It fails without a signal, and is tried again when one returns or the driver comes back to the page. */
function installShell(): void {
  // Browsers offer service workers only over TLS and on localhost.
  navigator.serviceWorker
    ?.register(`${process.env.EXPO_BASE_URL}/service-worker.js`)
    .then((registration) => registration.update())
    .catch(() => {});
}

async function fetchTheRest(): Promise<void> {
  await fetchDeferredParts();
  installShell();
  for (const event of ['online', 'visibilitychange']) window.addEventListener(event, installShell);
}

/** Mounted for a signed-in driver. Once their first screen has its data, it gets the rest of the app and keeps it. */
export function OfflineShell(): null {
  const quiet = useIsFetching() === 0;
  useEffect(() => {
    if (!quiet) return undefined;
    const timer = setTimeout(fetchTheRest, QUIET_MS);
    return () => clearTimeout(timer);
  }, [quiet]);
  return null;
}
