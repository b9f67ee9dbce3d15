import { SECOND } from '@tds/contract';
import { useEffect, useState } from 'react';

const TICK = 15 * SECOND;

/** The time, for what changes with the clock alone. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK);
    return () => clearInterval(timer);
  }, []);
  return now;
}
