import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Me, MeChanges } from '@tds/contract';
import { useContext } from 'react';
import { SignedInAccount } from '@/context/account';
import { api, type ApiError } from '@/services/api';
import { ME_KEY, queryClient, rememberMe } from '@/services/queries';

export function useMe(): Me {
  const me = useContext(SignedInAccount);
  if (!me) throw new Error('useMe is for screens behind the sign-in');
  return me;
}

export function useChangeMe(): UseMutationResult<Me, ApiError, MeChanges> {
  return useMutation({
    // One at a time, so that the last choice is the one that stands.
    scope: { id: 'me' },
    mutationFn: (body: MeChanges) => api.updateMe({ body }),
    onSuccess: (me) => queryClient.cancelQueries({ queryKey: ME_KEY }).then(() => rememberMe(me)),
  });
}
