import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Provider, ServerInfo } from '@tds/contract';
import { useTranslation } from 'react-i18next';
import { useGate, useVisit } from '@/context/session';
import { askProvider } from '@/services/accounts/provider-sign-in';

/** Each try opens the provider's sheet again, since a token works once. Closing the sheet is no error. */
export function useProviderSignIn(): UseMutationResult<void, Error, { provider: Provider; server: ServerInfo }> {
  const { t } = useTranslation();
  const [{ api }, gate] = [useVisit(), useGate()];
  return useMutation({
    async mutationFn({ provider, server }: { provider: Provider; server: ServerInfo }) {
      const proof = await askProvider(provider, server).catch((cause: unknown) => {
        throw new Error(t(`account.providers.${provider}.failed`), { cause });
      });
      if (proof) await gate.enter(await api.signIn({ body: proof }));
    },
  });
}
