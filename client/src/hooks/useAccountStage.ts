import { useIsRestoring, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Me } from '@tds/contract';
import { useState } from 'react';
import { useStore } from 'zustand';
import { api } from '@/services/api';
import { preferences } from '@/services/preferences';
import { KEEP_OFFLINE, ME_KEY } from '@/services/queries';
import { session } from '@/services/session';

export type Stage = 'starting' | 'signedOut' | 'unknown' | 'suspended' | 'profile' | 'location' | 'ready';

/** How far the person holding the phone has come. `unknown` is a session whose account has not loaded yet. */
export function useAccountStage(): { stage: Stage; lastAccount?: Me; query: UseQueryResult<Me> } {
  const { token } = useStore(session);
  const { locationStepDue } = useStore(preferences);
  const restoring = useIsRestoring();
  const query = useQuery({ ...KEEP_OFFLINE, queryKey: ME_KEY, queryFn: () => api.getMe(), enabled: Boolean(token) });
  const me = query.data;
  const [lastAccount, setLastAccount] = useState(me);
  if (me && me !== lastAccount) setLastAccount(me);

  function stage(): Stage {
    if (restoring || token === undefined) return 'starting';
    if (token === null) return 'signedOut';
    if (!me) return 'unknown';
    if (me.status === 'suspended') return 'suspended';
    if (!me.profileComplete) return 'profile';
    return locationStepDue ? 'location' : 'ready';
  }
  return { stage: stage(), lastAccount, query };
}
