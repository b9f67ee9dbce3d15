import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { demoRoutes, type SampleDriver } from '@tds/contract';
import { call } from '@/services/api';
import { toastError } from '@/services/feedback';
import { parkAtSample } from '@/services/location';
import { rememberMe } from '@/services/queries';
import { beginSession } from '@/services/session';

export function useSampleDrivers(): { query: UseQueryResult<{ drivers: SampleDriver[] }>; signInAs(id: string): void } {
  const query = useQuery({ queryKey: ['samples'], queryFn: () => call(demoRoutes.sampleDrivers) });
  const { mutate } = useMutation({
    async mutationFn(id: string) {
      const { token, user, parkedAt } = await call(demoRoutes.signInAsSample, { params: { id } });
      parkAtSample(parkedAt);
      rememberMe(user);
      await beginSession(token);
    },
    onError: toastError,
  });
  return { query, signInAs: mutate };
}
