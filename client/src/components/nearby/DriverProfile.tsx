import type { Person } from '@tds/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Card } from '@/components/shared/Card';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Words } from '@/components/shared/Words';
import { useUnits } from '@/hooks/accounts/useUnits';
import { InterestTags, unsharedInterests } from './InterestTags';

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} tone="brand" size={18} />
      <Words kind="strong" tone="brand">
        {text}
      </Words>
    </View>
  );
}

/** `children` stand right under the name, where a small phone shows them without scrolling. */
export function DriverProfile({ person, children }: { person: Person; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { displayName, bio, truckType, distanceKm, sharedInterests } = person;
  const others = unsharedInterests(person);
  const sharesAny = sharedInterests.length > 0;
  return (
    <Card>
      <View className="items-center gap-2 py-2">
        <Avatar person={person} size={96} />
        <Words kind="title" className="text-center">
          {displayName}
        </Words>
        <View className="flex-row flex-wrap justify-center gap-x-5 gap-y-1">
          {distanceKm !== null && <Fact icon="radio-outline" text={units.distance(distanceKm)} />}
          {truckType && <Fact icon="bus-outline" text={t(`common.trucks.${truckType}`)} />}
        </View>
      </View>
      {children}
      {bio !== '' && <Words>{bio}</Words>}
      {sharesAny && (
        <>
          <Words kind="strong">{t('privacy.profile.shared')}</Words>
          <InterestTags shared={sharedInterests} />
        </>
      )}
      {others.length > 0 && (
        <>
          <Words kind="strong">{t(sharesAny ? 'privacy.profile.otherInterests' : 'privacy.profile.interests')}</Words>
          <InterestTags others={others} />
        </>
      )}
    </Card>
  );
}
