import { DEPARTURE_KM, HOUR } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/shared/Banner';
import { Card } from '@/components/shared/Card';
import { Chip, ChipGroup } from '@/components/shared/Chip';
import { SettingRow } from '@/components/shared/SettingRow';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useUnits } from '@/hooks/accounts/useUnits';
import { useIntent } from '@/hooks/intents/useIntent';
import { usePrivacyStatus } from '@/hooks/location/usePrivacyStatus';
import { messageTime } from '@/utils/message-time';
import { RadiusSlider } from './RadiusSlider';
import { VisibilityModes } from './VisibilityModes';

/** A meal break, a night's rest and a weekly restart. */
const TIMER_HOURS = [2, 10, 34];

export function VisibilityCard(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useSession();
  const { length } = useUnits();
  const { visibility, radiusKm: savedKm, visibleUntil, hideOnDeparture } = usePrivacyStatus();
  const { ask, pending, error } = useIntent('changeVisibility', { inPlace: true });
  const [hours, setHours] = useState<number>();
  // The slider runs ahead of the server, so that quick taps add up. What the screen says never does.
  const radiusKm = pending?.input.radiusKm ?? savedKm;

  function hideAfter(chosen: number): void {
    ask({ visibleForMin: chosen * 60, until: clock.now() + chosen * HOUR }, () => setHours(chosen));
  }

  return (
    <Card>
      {error && <Banner message={t('privacy.status.notSaved', { reason: error.message })} />}
      <VisibilityModes value={visibility} radiusKm={savedKm} onChange={(mode) => ask({ visibility: mode })} />
      {visibility === 'radius' && <RadiusSlider km={radiusKm} onChange={(km) => ask({ radiusKm: km })} />}
      {visibility !== 'hidden' && (
        <View className="gap-2 border-t border-line pt-3">
          <ChipGroup label={t('privacy.timer.label')}>
            <Chip
              className="grow basis-[45%]"
              label={t('privacy.timer.never')}
              selected={!visibleUntil}
              onPress={() => ask({ visibleForMin: null })}
            />
            {TIMER_HOURS.map((option) => (
              <Chip
                key={option}
                className="grow basis-[45%]"
                label={t('privacy.timer.hours', { hours: option })}
                selected={visibleUntil !== null && hours === option}
                onPress={() => hideAfter(option)}
              />
            ))}
          </ChipGroup>
          <Words kind="caption" tone="muted">
            {visibleUntil
              ? t('privacy.timer.set', { time: messageTime(visibleUntil, { now: clock.now() }) })
              : t('privacy.timer.hint')}
          </Words>
          <SettingRow
            role="switch"
            icon="flag-outline"
            title={t('privacy.thisStop.title')}
            detail={t('privacy.thisStop.detail', { distance: length(DEPARTURE_KM) })}
            checked={hideOnDeparture}
            onPress={() => ask({ hideOnDeparture: !hideOnDeparture })}
          />
        </View>
      )}
    </Card>
  );
}
