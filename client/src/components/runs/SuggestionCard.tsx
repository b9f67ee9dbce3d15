import { EVENING, type Suggestion } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { dayText } from '@/utils/time-format';

/** An evening of a run on which nothing is on. */
export function SuggestionCard({ suggestion, note }: { suggestion: Suggestion; note?: string }): ReactElement {
  const { t } = useTranslation();
  const { composer } = useSession();
  const { kind, label, lat, lng, date } = suggestion;
  const start = { kind: 'picked', clock: `${date}T${EVENING}` } as const;
  const host = (): void => void composer.startAt({ lat, lng }, { start, label: kind === 'stop' ? label : undefined });
  return (
    <View
      role="group"
      aria-label={label}
      className="grow justify-between rounded-2xl border border-dashed border-outline bg-surface px-4 py-2"
    >
      <Words kind="label" tone="muted">
        {t('runs.nothingOn', { day: dayText(date) })}
      </Words>
      <Words kind="name" numberOfLines={1}>
        {label}
      </Words>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Words kind="label">{note}</Words>
        <Button pill kind="soft" icon="add" label={t('runs.hostHere')} onPress={host} />
      </View>
    </View>
  );
}
