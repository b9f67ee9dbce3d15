import { useMutation } from '@tanstack/react-query';
import { refusals } from '@tds/contract';
import { api, ApiError } from '@/services/api';
import { choosePhoto } from '@/services/photo';
import { rememberMe } from '@/services/queries';

export function usePhoto(): { choose(): void; remove(): void; busy: boolean; failure?: string } {
  const { mutate, isPending, error } = useMutation({
    async mutationFn(action: 'choose' | 'remove') {
      if (action === 'remove') return rememberMe(await api.removePhoto());
      const body = await choosePhoto();
      if (body) rememberMe(await api.setPhoto({ body }));
    },
  });
  const [, unreadable] = refusals.photo_unreadable;
  const failure = error ? (error instanceof ApiError ? error.message : unreadable) : undefined;
  return { choose: () => mutate('choose'), remove: () => mutate('remove'), busy: isPending, failure };
}
