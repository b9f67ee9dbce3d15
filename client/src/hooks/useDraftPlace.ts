import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { changeDraft } from '@/services/activity-draft';
import { api } from '@/services/api';
import { pinExposure } from '@/services/location';
import type { Draft } from '@/utils/activity-draft';
import { coordinatesText } from '@/utils/activity-state';
import { placeTime } from '@/utils/activity-time';

interface DraftPlace {
  /** The pin's own label, or its coordinates until the server has named it. */
  label: string;
  exposure: Awaited<ReturnType<typeof pinExposure>>;
}

/** Looks up what lies under the pin, and keeps the draft's zone in step with it. */
export function useDraftPlace({ pin, zone, start }: Draft): DraftPlace {
  const { data: place } = useQuery({
    queryKey: ['reverse', pin],
    queryFn: ({ signal }) => api.reverse({ query: pin, signal }),
    staleTime: Infinity,
  });
  const { data: exposure = null } = useQuery({
    queryKey: ['pin-exposure', pin],
    queryFn: () => pinExposure(pin),
    gcTime: 0,
  });
  useEffect(() => {
    if (!place || place.timeZone === zone) return;
    const day = 'clock' in start && new Date(`${start.clock}Z`);
    const crossed = day && zone && placeTime(day, zone)?.offsetMin !== placeTime(day, place.timeZone)?.offsetMin;
    changeDraft({ zone: place.timeZone, ...(crossed && { crossedZone: true }) });
  }, [place, zone, start]);
  return { label: place?.label ?? coordinatesText(pin), exposure };
}
