import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipGroup } from '@/components/shared/Chip';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useNow } from '@/hooks/useNow';
import { setsStart } from '@/utils/activity-draft';
import {
  chooseStart,
  staleness,
  START_KINDS,
  startInstant,
  startInstants,
  type StartKind,
} from '@/utils/activity-start';
import { clockText, hourText } from '@/utils/time-format';
import { placeTime, placeTimeText, yourTimeText, zoneText } from '@/utils/activity-time';
import type { Draft, Start } from '@/utils/draft-shape';
import { ClockPicker } from './ClockPicker';
import { Fact } from './Fact';

function StartSummary({ start, zone }: Pick<Draft, 'start' | 'zone'>): ReactElement | null {
  const { t } = useTranslation();
  if (start.kind === 'now') return null;
  const instant = startInstant(start, zone);
  const time = instant && placeTime(instant, zone);
  if (time) return <Fact icon="time-outline" text={placeTimeText(time)} notes={[yourTimeText(time)]} />;
  return 'clock' in start ? (
    <Fact icon="time-outline" text={t('activity.atPin', { time: clockText(start.clock) })} />
  ) : null;
}

interface Props {
  draft: Draft;
  error?: string;
  onCalendar(): void;
}

export function StartFields({ draft, error, onCalendar }: Props): ReactElement {
  const { t } = useTranslation();
  const { composer, clock } = useSession();
  const now = useNow();
  const { start, zone } = draft;
  const instants = startInstants(start, zone) ?? [];
  const passed = setsStart(draft) && staleness(start, zone, now) === 'passed';
  const problem = error ?? (passed ? t('activity.startPassed') : undefined);

  const setStart = (start: Start): void => composer.change({ start, crossedZone: false });
  function choose(kind: StartKind): void {
    if (kind === 'picked') onCalendar();
    setStart(kind === 'picked' && 'clock' in start ? { ...start, kind } : chooseStart(kind, zone, clock.now()));
  }

  return (
    <View className="gap-3">
      <ChipGroup label={t('activity.start')}>
        {START_KINDS.map((kind) => (
          <Chip
            key={kind}
            className="grow basis-[45%]"
            label={t(`activity.starts.${kind}`)}
            selected={start.kind === kind}
            onPress={() => choose(kind)}
          />
        ))}
      </ChipGroup>
      {'clock' in start && (
        <ClockPicker
          clock={start.clock}
          zone={zone}
          withDay={start.kind === 'picked'}
          onChange={(clock) => setStart({ kind: start.kind, clock })}
        />
      )}
      {'clock' in start && instants.length === 2 && (
        <ChipGroup label={t('activity.whichTime')}>
          {instants.map((instant, occurrence) => {
            const there = placeTime(instant, zone);
            const time = `${hourText(start.clock)} ${there ? zoneText(there) : ''}`;
            return (
              <Chip
                key={occurrence}
                label={t(occurrence === 0 ? 'activity.firstTime' : 'activity.secondTime', { time })}
                selected={start.occurrence === occurrence}
                onPress={() => setStart({ ...start, occurrence })}
              />
            );
          })}
        </ChipGroup>
      )}
      {problem ? (
        <Words role="alert" kind="label" tone="danger">
          {problem}
        </Words>
      ) : (
        <StartSummary start={start} zone={zone} />
      )}
    </View>
  );
}
