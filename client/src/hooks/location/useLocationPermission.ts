import { useMutation, useQuery } from '@tanstack/react-query';
import { useSession } from '@/context/session';
import type { LocationAccess } from '@/services/device/device';

interface LocationPermission {
  granted: boolean;
  /** The driver was asked here and the answer was no, so only the system's settings can change it. */
  refused?: Exclude<LocationAccess, 'granted'>;
  busy: boolean;
  ask(): Promise<LocationAccess>;
}

export function useLocationPermission(): LocationPermission {
  const { device, reporter } = useSession();
  const { data, refetch } = useQuery({ queryKey: ['device', 'location'], queryFn: device.positioning.access });
  const asking = useMutation({
    mutationFn: device.positioning.ask,
    onSuccess: () => refetch().then(() => void reporter.check()),
  });
  const refused = asking.data && data !== 'granted' ? data : undefined;
  return { granted: data === 'granted', refused, busy: asking.isPending, ask: () => asking.mutateAsync() };
}
