import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { demoRoutes, type SampleDriver } from '@tds/contract';
import { useGate, useVisit } from '@/context/session';

export function useSampleDrivers(): { query: UseQueryResult<{ drivers: SampleDriver[] }>; signInAs(id: string): void } {
  const [{ api, feedback }, gate] = [useVisit(), useGate()];
  const query = useQuery({ queryKey: ['serverInfo', 'samples'], queryFn: () => api.call(demoRoutes.sampleDrivers) });
  const { mutate } = useMutation({
    mutationFn: (id: string) => api.call(demoRoutes.signInAsSample, { params: { id } }).then(gate.enter),
    onError: feedback.toastError,
  });
  return { query, signInAs: mutate };
}
