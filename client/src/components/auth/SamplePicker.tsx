import type { SampleDriver } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Remote } from '@/components/shared/Remote';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useSampleDrivers } from '@/hooks/accounts/useSampleDrivers';

function Sample({ driver, onPress }: { driver: SampleDriver; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tappable role="button" onPress={onPress} className="w-1/3 items-center px-0.5 active:opacity-70">
      <Avatar person={driver} size={72} />
      <Words kind="label" className="mt-1 text-center">
        {driver.displayName}
      </Words>
      {driver.moderator && (
        <Words kind="caption" tone="brand">
          {t('account.sampleModerator')}
        </Words>
      )}
    </Tappable>
  );
}

export function SamplePicker(): ReactElement {
  const { t } = useTranslation();
  const { query, signInAs } = useSampleDrivers();
  return (
    <>
      <Words kind="heading">{t('account.samples')}</Words>
      <Remote query={query}>
        {({ drivers }) =>
          [...new Set(drivers.map(({ stop }) => stop))].map((stop) => (
            <View key={stop} role="group" aria-label={stop} className="gap-3">
              <Words kind="label" tone="muted">
                {stop}
              </Words>
              <View className="flex-row flex-wrap gap-y-3">
                {drivers
                  .filter((driver) => driver.stop === stop)
                  .map((driver) => (
                    <Sample key={driver.id} driver={driver} onPress={() => signInAs(driver.id)} />
                  ))}
              </View>
            </View>
          ))
        }
      </Remote>
    </>
  );
}
