import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Card } from '@/components/shared/Card';
import { Remote } from '@/components/shared/Remote';
import { Tag } from '@/components/shared/Tag';
import { Words } from '@/components/shared/Words';
import { useSampleDrivers } from '@/hooks/accounts/useSampleDrivers';

export function SamplePicker(): ReactElement {
  const { t } = useTranslation();
  const { query, signInAs } = useSampleDrivers();
  return (
    <>
      <Words kind="heading">{t('account.samples')}</Words>
      <Remote query={query}>
        {({ drivers }) =>
          drivers.map((driver) => (
            <Card key={driver.id} onPress={() => signInAs(driver.id)} className="flex-row items-center">
              <Avatar person={driver} />
              <View className="flex-1 gap-1">
                <Words kind="strong">{driver.displayName}</Words>
                <Words kind="caption" tone="muted">
                  {driver.stop}
                </Words>
                {driver.moderator && <Tag kind="info" label={t('account.sampleModerator')} />}
              </View>
            </Card>
          ))
        }
      </Remote>
    </>
  );
}
