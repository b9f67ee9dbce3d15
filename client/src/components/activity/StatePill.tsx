import type { ActivityState } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Words } from '@/components/shared/Words';

/** Dark, so that it stands out on every category's gradient. */
export function StatePill({ state }: { state: ActivityState }): ReactElement | null {
  const { t } = useTranslation();
  if (state === 'scheduled') return null;
  return (
    <View className="rounded-full bg-onAccent px-2.5 py-0.5">
      <Words kind="label" tone={state === 'live' ? 'live' : 'paper'}>
        {t(`activity.states.${state}`)}
      </Words>
    </View>
  );
}
