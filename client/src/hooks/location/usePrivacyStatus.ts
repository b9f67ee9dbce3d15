import { DAY } from '@tds/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '@/context/session';
import { nobodyCanFind, privacyStatus, type PrivacyStatus } from '@/services/location/status';
import { messageTime } from '@/utils/message-time';
import { useMe } from '../accounts/useMe';
import { useUnits } from '../accounts/useUnits';
import { useAge } from '../replica/useHeld';
import { useNow } from '../useNow';

/** Who can find this driver now, with the one `line` that says so on every screen. */
export function usePrivacyStatus(): PrivacyStatus & { line: string } {
  const { t } = useTranslation();
  const { reporter, intents, clock } = useSession();
  const [me, units, asOf, now] = [useMe(), useUnits(), useAge(), useNow()];
  const [passed, setPassed] = useState(clock.surelyPassed);
  const status = privacyStatus(me, useStore(reporter.state).standing, useStore(intents.state).pending, passed);
  const { is, standing, visibility, visibleUntil, hideOnDeparture } = status;

  useEffect(() => {
    if (!visibleUntil) return;
    // A timer of more than 24 days would fire at once.
    const wait = Math.min(Date.parse(visibleUntil) - clock.surelyPassed() + 1, DAY);
    const timer = setTimeout(() => setPassed(clock.surelyPassed()), wait);
    return () => clearTimeout(timer);
  }, [clock, visibleUntil, passed, asOf]);

  let line: string = t(`privacy.status.${visibility}`, { radius: units.length(me.radiusKm) });
  if (hideOnDeparture) line = t('privacy.status.atThisStop', { line });
  if (visibleUntil) line = t('privacy.status.until', { line, time: messageTime(visibleUntil, { now }) });
  if (is === 'unlocated') line = t(`privacy.status.unlocated.${standing}`);
  else if (is !== 'visible' && is !== 'hidden') line = t(`privacy.status.${is}`, { line });
  // Another device may have changed it since.
  if (asOf && nobodyCanFind(status)) line = t('privacy.status.asOf', { line, time: messageTime(asOf, { now }) });
  return { ...status, line };
}
