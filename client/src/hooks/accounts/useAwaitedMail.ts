import { useEffect, useState } from 'react';
import { useVisit } from '@/context/session';
import { awaitedMail, keepAwaitedMail } from '@/services/accounts/awaited-mail';

/** The address that a sign-in mail has gone to, which outlasts a restart. */
export function useAwaitedMail(): [string | null, (email: string | null) => void] {
  const { device } = useVisit();
  const [email, setEmail] = useState<string | null>(null);
  useEffect(() => void awaitedMail(device).then(setEmail), [device]);
  function keep(address: string | null): void {
    setEmail(address);
    void keepAwaitedMail(device, address);
  }
  return [email, keep];
}
