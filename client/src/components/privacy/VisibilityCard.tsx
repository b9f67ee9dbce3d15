import { HOUR, type MeChanges, type Visibility } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/shared/Banner';
import { Card } from '@/components/shared/Card';
import { Chip, ChipGroup } from '@/components/shared/Chip';
import { Words } from '@/components/shared/Words';
import { useChangeMe } from '@/hooks/useMe';
import { useVisibility } from '@/hooks/useVisibility';
import { RadiusSlider } from './RadiusSlider';
import { VisibilityModes } from './VisibilityModes';

/** A meal break, a night's rest and a weekly restart. */
const TIMER_HOURS = [2, 10, 34];

export function VisibilityCard(): ReactElement {
  const { t } = useTranslation();
  const { visibility, radiusKm: savedKm, visibleUntil, endsAt } = useVisibility();
  const { mutate, error, variables } = useChangeMe();
  // The radius runs ahead of the server, so that quick taps add up. The mode never does.
  const [draftKm, setDraftKm] = useState<number>();
  const [hours, setHours] = useState<number>();
  const radiusKm = draftKm ?? savedKm;

  function save(changes: MeChanges, onSuccess?: () => void): void {
    setDraftKm(changes.radiusKm);
    mutate(changes, { onSuccess, onSettled: () => setDraftKm(undefined) });
  }
  function chooseMode(mode: Visibility): void {
    // The server ends the timer with a change of mode, unless it is sent again.
    save({ visibility: mode, visibleUntil: mode === 'hidden' ? null : visibleUntil });
  }
  function hideAfter(chosen: number): void {
    save({ visibleUntil: new Date(Date.now() + chosen * HOUR).toISOString() }, () => setHours(chosen));
  }
  return (
    <Card>
      {error && (
        <Banner
          message={t('privacy.status.notSaved', { reason: error.message })}
          action={{ label: t('common.retry'), onPress: () => save(variables) }}
        />
      )}
      <VisibilityModes value={visibility} radiusKm={radiusKm} onChange={chooseMode} />
      {visibility === 'radius' && <RadiusSlider value={radiusKm} onChange={(km) => save({ radiusKm: km })} />}
      {visibility !== 'hidden' && (
        <View className="gap-2 border-t border-line pt-3">
          <ChipGroup label={t('privacy.timer.label')}>
            <Chip
              className="grow basis-[45%]"
              label={t('privacy.timer.never')}
              selected={!visibleUntil}
              onPress={() => save({ visibleUntil: null })}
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
            {endsAt ? t('privacy.timer.set', { time: endsAt }) : t('privacy.timer.hint')}
          </Words>
        </View>
      )}
    </Card>
  );
}
