import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Email, type EmailProof } from '@tds/contract';
import { api, type ApiError } from '@/services/api';
import { signIn } from '@/services/sign-in';

/** Its data is the address as the server reads it. */
export function useSignInMail(): UseMutationResult<string, ApiError, string> {
  return useMutation({
    async mutationFn(email: string) {
      await api.requestSignInMail({ body: { email } });
      return Email.parse(email);
    },
  });
}

export function useEmailSignIn(): UseMutationResult<void, ApiError, Omit<EmailProof, 'provider'>> {
  return useMutation({ mutationFn: (proof: Omit<EmailProof, 'provider'>) => signIn({ provider: 'email', ...proof }) });
}
