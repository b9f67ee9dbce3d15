import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useGate, useSessionIfAny, useVisit } from '@/context/session';
import type { ApiError } from '@/services/connection/api-error';
import { signOut } from '@/services/session/sign-out';

/** A driver who is signed in is signed out first, with the usual questions. If they stay, the link is not used up. */
export function useLinkSignIn(token: string): UseMutationResult<void, ApiError, void> {
  const [{ api }, gate, session] = [useVisit(), useGate(), useSessionIfAny()];

  async function enter(): Promise<void> {
    const signedIn = await api.signIn({ body: { provider: 'email', token } });
    // This screen is open to a signed-in driver too, so it would stay, with a link that is now used up.
    router.replace('/auth/welcome');
    await gate.enter(signedIn);
  }

  return useMutation({
    async mutationFn() {
      if (!session) return enter();
      if (!(await signOut(gate, session))) return;
      // Signing out has taken this screen away, so the next one tells of a failure.
      await enter().catch(gate.state.getState().visit?.feedback.toastError);
    },
  });
}
