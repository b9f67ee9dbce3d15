import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import type { Sensor } from '@/services/location/sensor';
import { coordinatesText } from '@/utils/activity-state';
import { placeTime } from '@/utils/activity-time';
import type { Draft } from '@/utils/draft-shape';
import { useAnswer } from '../session/useAnswer';

export interface DraftPlace {
  /** The pin's own label, or its coordinates until the server has named it. */
  label: string;
  atStop: boolean;
  exposure: Awaited<ReturnType<Sensor['pinExposure']>>;
}

/** Looks up what lies under the pin, and keeps the draft's zone in step with it. */
export function useDraftPlace({ pin, zone, start, fromDot }: Draft): DraftPlace {
  const { t } = useTranslation();
  const { composer, sensor } = useSession();
  const { data: place } = useAnswer('reverse', { query: pin }, { staleTime: Infinity, enabled: !fromDot });
  const { data: exposure = null } = useQuery({
    queryKey: ['device', 'pin-exposure', pin],
    // Reading the square too lets Publish know at once how far away the pin is.
    queryFn: async () => (await Promise.all([sensor.pinExposure(pin), sensor.blurredPoint()]))[0],
    gcTime: 0,
  });
  useEffect(() => {
    if (!place || place.timeZone === zone) return;
    const day = 'clock' in start && new Date(`${start.clock}Z`);
    const crossed = day && zone && placeTime(day, zone)?.offsetMin !== placeTime(day, place.timeZone)?.offsetMin;
    composer.change({ zone: place.timeZone, ...(crossed && { crossedZone: true }) });
  }, [composer, place, zone, start]);
  const label = place?.label ?? (fromDot ? t('activity.whereYouAre') : coordinatesText(pin));
  return { label, atStop: Boolean(place?.stop), exposure };
}
