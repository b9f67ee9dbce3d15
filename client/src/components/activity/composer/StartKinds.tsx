import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segments } from '@/components/shared/Segments';
import { useSession } from '@/context/session';
import { useNow } from '@/hooks/useNow';
import { setsStart } from '@/utils/activity-draft';
import { staleness, START_KINDS, type StartKind } from '@/utils/activity-start';
import type { Draft } from '@/utils/draft-shape';
import { startOfKind } from '@/utils/draft-start';
import { FieldError } from './Caution';

interface Props {
  draft: Draft;
  error?: string;
  /** The host wants to set the clock: they chose "Pick", or tapped "Tonight" a second time. */
  onClock?(): void;
}

export function StartKinds({ draft, error, onClock }: Props): ReactElement {
  const { t } = useTranslation();
  const { composer, clock } = useSession();
  const now = useNow();
  const passed = setsStart(draft, now) && staleness(draft.start, draft.zone, now) === 'passed';

  function choose(kind: StartKind): void {
    composer.change({ start: startOfKind(draft, kind, clock.now()), crossedZone: false });
    if (kind === 'picked' || (kind === 'tonight' && draft.start.kind === kind)) onClock?.();
  }

  return (
    <View className="gap-1">
      <Segments
        label={t('activity.start')}
        options={START_KINDS.map((value) => ({
          value,
          label: t(`activity.starts.${value}`),
          icon: value === 'picked' ? 'calendar-outline' : undefined,
        }))}
        value={draft.start.kind}
        onChange={choose}
      />
      <FieldError message={error ?? (passed ? t('activity.startPassed') : undefined)} />
    </View>
  );
}
