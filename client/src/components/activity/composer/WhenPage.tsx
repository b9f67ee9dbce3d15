import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipGroup } from '@/components/shared/Chip';
import { Icon } from '@/components/shared/Icon';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useNow } from '@/hooks/useNow';
import type { DraftErrors } from '@/utils/activity-draft';
import { clockInstants, tonightAt } from '@/utils/activity-start';
import { clockOf, placeTime, placeTimeText, yourTimeText, zoneText } from '@/utils/activity-time';
import type { Draft, Start } from '@/utils/draft-shape';
import { startAtPin } from '@/utils/draft-start';
import { clockText, hourText } from '@/utils/time-format';
import { ClockPicker } from './ClockPicker';
import { DurationFields } from './DurationFields';
import { StartKinds } from './StartKinds';

function ClockFields({ draft, start }: { draft: Draft; start: Extract<Start, { clock: string }> }): ReactElement {
  const { t } = useTranslation();
  const { composer } = useSession();
  const now = useNow();
  const [{ zone }, { kind }] = [draft, start];
  const instants = clockInstants(start.clock, zone) ?? [];
  const time = startAtPin(draft, now);
  const yourTime = time && yourTimeText(time);
  const setStart = (next: Start): void => composer.change({ start: next, crossedZone: false });
  return (
    <>
      <ClockPicker
        clock={time ? clockOf(time.instant, time.offsetMin) : start.clock}
        zone={zone}
        withDay={kind === 'picked'}
        onChange={(clock) =>
          setStart({ kind, clock: kind === 'picked' ? clock : tonightAt(clock.slice(11), zone, now) })
        }
      />
      {instants.length === 2 && (
        <ChipGroup label={t('activity.whichTime')}>
          {instants.map((instant, occurrence) => (
            <Chip
              key={occurrence}
              label={t(occurrence === 0 ? 'activity.firstTime' : 'activity.secondTime', {
                time: `${hourText(start.clock)} ${zoneText(placeTime(instant, zone)!)}`,
              })}
              selected={start.occurrence === occurrence}
              onPress={() => setStart({ ...start, occurrence })}
            />
          ))}
        </ChipGroup>
      )}
      <View className="min-h-12 flex-row items-center gap-2 rounded-xl bg-brandSoft px-3 py-1.5">
        <Icon name="time" tone="brand" />
        <View className="flex-1">
          <Words kind="strong">
            {time ? placeTimeText(time) : t('activity.atPin', { time: clockText(start.clock) })}
          </Words>
          {yourTime && <Words kind="caption">{yourTime}</Words>}
        </View>
      </View>
    </>
  );
}

export function WhenPage({ draft, errors }: { draft: Draft; errors: DraftErrors }): ReactElement {
  return (
    <View className="gap-3">
      <StartKinds draft={draft} error={errors.startAt} />
      {'clock' in draft.start && <ClockFields draft={draft} start={draft.start} />}
      <DurationFields duration={draft.duration} error={errors.durationMin} />
    </View>
  );
}
