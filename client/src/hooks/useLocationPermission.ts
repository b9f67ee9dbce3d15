import { useMutation, useQuery } from '@tanstack/react-query';
import { askPermission, isPermitted } from '@/services/location';

interface LocationPermission {
  granted: boolean;
  /** The driver was asked here and the answer was no, so only the system's settings can change it. */
  refused: boolean;
  busy: boolean;
  ask(): void;
}

export function useLocationPermission(onGranted?: () => void): LocationPermission {
  const { data: granted = false, refetch } = useQuery({ queryKey: ['location-permission'], queryFn: isPermitted });
  const asking = useMutation({
    mutationFn: askPermission,
    async onSuccess(yes) {
      await refetch();
      if (yes) onGranted?.();
    },
  });
  return { granted, refused: asking.data === false && !granted, busy: asking.isPending, ask: () => asking.mutate() };
}
