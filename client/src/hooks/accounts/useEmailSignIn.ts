import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Email, type EmailProof } from '@tds/contract';
import { useGate, useVisit } from '@/context/session';
import type { ApiError } from '@/services/connection/api-error';

/** Its data is the address as the server reads it. */
export function useSignInMail(): UseMutationResult<string, ApiError, string> {
  const { api } = useVisit();
  return useMutation({
    async mutationFn(email: string) {
      await api.requestSignInMail({ body: { email } });
      return Email.parse(email);
    },
  });
}

export function useEmailSignIn(): UseMutationResult<void, ApiError, Omit<EmailProof, 'provider'>> {
  const [{ api }, gate] = [useVisit(), useGate()];
  return useMutation({
    mutationFn: (proof: Omit<EmailProof, 'provider'>) =>
      api.signIn({ body: { provider: 'email', ...proof } }).then(gate.enter),
  });
}
