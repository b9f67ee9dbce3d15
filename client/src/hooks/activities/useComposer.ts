import { useStore } from 'zustand';
import { useSession } from '@/context/session';
import type { Composer } from '@/services/activities/composer';
import type { Draft } from '@/utils/draft-shape';

export function useComposer(): Composer & { open: boolean; draft: Draft | null } {
  const { composer } = useSession();
  return { ...composer, ...useStore(composer.sheet), ...useStore(composer.drafts) };
}
