import { DAY, type Me } from '@tds/contract';
import { format } from 'date-fns';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from './useMe';

type Shown = Pick<Me, 'visibility' | 'radiusKm' | 'visibleUntil'> & { endsAt: string | null; summary: string };

/** Who can find this driver now. It turns to hidden at `visibleUntil`, as the server does, even without a signal. */
export function useVisibility(): Shown {
  const { t } = useTranslation();
  const me = useMe();
  const [now, setNow] = useState(Date.now);
  const until = me.visibleUntil ? Date.parse(me.visibleUntil) : Infinity;
  const lapsed = until <= now;
  useEffect(() => {
    if (lapsed || until === Infinity) return;
    // A timer of more than 24 days would fire at once.
    const timer = setTimeout(() => setNow(Date.now()), Math.min(until - Date.now(), DAY));
    return () => clearTimeout(timer);
  }, [until, lapsed, now]);

  const visibility = lapsed ? 'hidden' : me.visibility;
  const visibleUntil = visibility === 'hidden' ? null : me.visibleUntil;
  const who = t(`privacy.status.${visibility}`, { km: me.radiusKm });
  const endsAt = visibleUntil && format(until, 'EEE p');
  const summary = endsAt ? t('privacy.status.until', { who, time: endsAt }) : who;
  return { visibility, radiusKm: me.radiusKm, visibleUntil, endsAt, summary };
}
