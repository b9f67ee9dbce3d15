import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Provider, ServerInfo } from '@tds/contract';
import { useTranslation } from 'react-i18next';
import { askProvider } from '@/services/provider-sign-in';
import { signIn } from '@/services/sign-in';

/** Each try opens the provider's sheet again, since a token works once. Closing the sheet is no error. */
export function useProviderSignIn(): UseMutationResult<void, Error, { provider: Provider; server: ServerInfo }> {
  const { t } = useTranslation();
  return useMutation({
    async mutationFn({ provider, server }: { provider: Provider; server: ServerInfo }) {
      const proof = await askProvider(provider, server).catch((cause: unknown) => {
        throw new Error(t(`account.providers.${provider}.failed`), { cause });
      });
      if (proof) await signIn(proof);
    },
  });
}
