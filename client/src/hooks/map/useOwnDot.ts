import { useMutation } from '@tanstack/react-query';
import { AT_STOP_KM, MINUTE } from '@tds/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import type { OwnDot } from '@/services/location/sensor';
import { useLocationPermission } from '../location/useLocationPermission';

/** The dot does not follow the truck, so it goes before it can be far wrong. */
const SHOWN_FOR = 5 * MINUTE;

export interface Locating {
  dot?: OwnDot;
  locating: boolean;
  locate(onFound: (dot: OwnDot) => void): void;
  /** A fix can take many seconds, and must not pull the map from where the driver has gone meanwhile. */
  stopLocating(): void;
}

export function useOwnDot(): Locating {
  const { t } = useTranslation();
  const { sensor, feedback, device } = useSession();
  const { ask } = useLocationPermission();
  const [dot, setDot] = useState<OwnDot>();
  useEffect(() => {
    if (!dot) return undefined;
    const forget = (): void => setDot(undefined);
    const until = device.now() + SHOWN_FOR;
    // Timers stop in the background.
    const [timer, stop] = [setTimeout(forget, SHOWN_FOR), device.onForeground(() => device.now() > until && forget())];
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [dot, device]);

  const { mutate, isPending, reset } = useMutation({
    gcTime: 0,
    async mutationFn() {
      const found = await sensor.ownDot();
      return found === 'denied' && (await ask()) === 'granted' ? sensor.ownDot() : found;
    },
  });
  const locate: Locating['locate'] = (onFound) =>
    mutate(undefined, {
      onSuccess(found) {
        if (typeof found === 'string') return feedback.toast(t(`map.noPosition.${found}`));
        if (found.secret) feedback.toast(t('map.private'));
        else if (found.fix.errorKm > AT_STOP_KM) feedback.toast(t('map.rough'));
        setDot(found);
        onFound(found);
      },
    });
  return { dot, locating: isPending, locate, stopLocating: reset };
}
