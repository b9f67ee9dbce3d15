import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlaceRow } from '@/components/map/PlaceRow';
import { useRuns } from '@/hooks/plans/usePlanning';
import { rangeText } from '@/utils/map-filter';
import { runName } from '@/utils/run-plan';

/** Under the map's empty search box: the way to a new run, and those that the driver has. */
export function RunRows({ onLeave }: { onLeave(): void }): ReactElement {
  const { t } = useTranslation();
  const leaving = (go: () => void) => (): void => {
    onLeave();
    go();
  };
  return (
    <View className="mb-2 border-b border-line pb-2">
      <PlaceRow
        icon="mci:map-marker-path"
        title={t('runs.plan')}
        detail={t('runs.planHint')}
        onPress={leaving(() => router.push('/run'))}
      />
      {useRuns().map((run) => (
        <PlaceRow
          key={run.id}
          icon="mci:road-variant"
          title={runName(run)}
          detail={t('runs.summary', { days: rangeText(run), activities: t('runs.count', { count: run.total }) })}
          onPress={leaving(() => router.setParams({ run: run.id }))}
        />
      ))}
    </View>
  );
}
