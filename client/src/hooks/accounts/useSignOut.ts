import { useMutation } from '@tanstack/react-query';
import { useGate, useSession } from '@/context/session';
import { signOut } from '@/services/session/sign-out';

export function useSignOut(): { signOut(): void; busy: boolean } {
  const [gate, session] = [useGate(), useSession()];
  const { mutate, isPending } = useMutation({ mutationFn: () => signOut(gate, session) });
  return { signOut: () => mutate(), busy: isPending };
}
