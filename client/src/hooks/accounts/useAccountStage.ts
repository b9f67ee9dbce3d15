import { useStore } from 'zustand';
import { useSession } from '@/context/session';

export type Stage = 'signedOut' | 'suspended' | 'profile' | 'location' | 'ready';

/** How far a signed-in driver has come. Undefined until their account has loaded. */
export function useAccountStage(): Stage | undefined {
  const { replica, onboarding } = useSession();
  const { locationStepDue } = useStore(onboarding);
  return useStore(replica.state, ({ held }) => {
    if (!held) return undefined;
    if (held.me.status === 'suspended') return 'suspended';
    if (!held.me.profileComplete) return 'profile';
    return locationStepDue ? 'location' : 'ready';
  });
}
