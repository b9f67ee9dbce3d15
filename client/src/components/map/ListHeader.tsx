import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/shared/Header';
import { RoundButton } from '@/components/shared/RoundButton';
import { TabActions } from '@/components/shell/TabPage';
import type { MapScreen } from '@/hooks/map/useMapScreen';

export function ListHeader({ map: { mode, run, count, pins } }: { map: MapScreen }): ReactElement {
  const { t } = useTranslation();
  const [title, counted] =
    mode.is === 'listing' && mode.spot
      ? (['map.list.spot', 'map.cluster'] as const)
      : run
        ? (['runs.run', 'runs.count'] as const)
        : (['common.tabs.activities', 'map.count'] as const);
  return (
    <Header
      title={t(title)}
      subtitle={count === undefined ? t(pins.error ? 'common.noSignal' : 'map.counting') : t(counted, { count })}
      actions={
        <>
          <RoundButton
            kind="header"
            icon="bookmark-outline"
            label={t('map.mine')}
            onPress={() => router.push('/activity/mine')}
          />
          <TabActions />
        </>
      }
    />
  );
}
