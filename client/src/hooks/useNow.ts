import { SECOND } from '@tds/contract';
import { useEffect, useState } from 'react';
import { useSession } from '@/context/session';

const TICK = 15 * SECOND;

/** The server's time, for what changes with the clock alone. */
export function useNow(): number {
  const { clock, replica } = useSession();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const tick = (): void => setNow(clock.now());
    const [timer, stop] = [setInterval(tick, TICK), replica.onCaughtUp(tick)];
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [clock, replica]);
  return now;
}
