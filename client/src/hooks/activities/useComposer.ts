import type { ActivityDetail } from '@tds/contract';
import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useSession } from '@/context/session';
import type { Composer, Purpose } from '@/services/activities/composer';
import type { Draft } from '@/utils/draft-shape';

export function useComposer(): Composer & { open: boolean; draft: Draft | null } {
  const { composer } = useSession();
  return { ...composer, ...useStore(composer.sheet), ...useStore(composer.drafts) };
}

/** Gives a function that opens the composer on the map, filled in from the activity. */
export function useComposeFrom(activity: ActivityDetail): (purpose: Purpose) => Promise<void> {
  const { composer } = useSession();
  return async (purpose) => {
    if (await composer.startFrom(activity, purpose)) router.dismissTo('/activities');
  };
}
