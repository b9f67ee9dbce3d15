import type { Person } from '@tds/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, useFaceLook } from '@/components/shared/Avatar';
import { Card } from '@/components/shared/Card';
import { Gradient } from '@/components/shared/Gradient';
import { Icon } from '@/components/shared/Icon';
import { Semi } from '@/components/shared/Semi';
import { Words } from '@/components/shared/Words';
import { useUnits } from '@/hooks/accounts/useUnits';
import { useShortScreen } from '@/hooks/useShortScreen';
import { InterestTags, unsharedInterests } from './InterestTags';

function Fact({ text, children }: { text: string; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      {children}
      <Words kind="strong" tone="brand">
        {text}
      </Words>
    </View>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <Words kind="name" role="heading">
        {title}
      </Words>
      {children}
    </View>
  );
}

/** `children` stand right under the name, where a small phone shows them without scrolling. */
export function DriverProfile({ person, children }: { person: Person; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const face = useShortScreen() ? 104 : 136;
  const { displayName, bio, truckType, distanceKm, interests, sharedInterests } = person;
  const { gradient } = useFaceLook(displayName);
  const others = unsharedInterests(person);
  const sharesAny = sharedInterests.length > 0;
  return (
    <Card>
      <Gradient
        colours={gradient}
        style={{ height: face * 0.55 + 20 }}
        className="absolute inset-x-0 top-0 rounded-t-[15px]"
      />
      <View className="items-center gap-1 pb-1">
        <View className="rounded-full bg-surface p-1">
          <Avatar person={person} size={face} />
        </View>
        <Words kind="title" className="text-center">
          {displayName}
        </Words>
        <View className="flex-row flex-wrap justify-center gap-x-5 gap-y-1">
          {truckType && (
            <Fact text={t(`common.trucks.${truckType}`)}>
              <Semi width={36} tone="brand" />
            </Fact>
          )}
          {distanceKm !== null && (
            <Fact text={units.distance(distanceKm)}>
              <Icon name="radio-outline" tone="brand" size={20} />
            </Fact>
          )}
        </View>
      </View>
      {children}
      {/* A whole profile has at least one interest. */}
      {interests.length === 0 && (
        <Words tone="muted" className="text-center">
          {t('account.nameOnly')}
        </Words>
      )}
      {bio !== '' && (
        <View className="rounded-2xl rounded-tl bg-track px-3.5 py-3">
          <Words>{bio}</Words>
        </View>
      )}
      {sharesAny && (
        <Section title={t('privacy.profile.shared')}>
          <InterestTags shared={sharedInterests} />
        </Section>
      )}
      {others.length > 0 && (
        <Section title={t(sharesAny ? 'privacy.profile.otherInterests' : 'privacy.profile.interests')}>
          <InterestTags others={others} />
        </Section>
      )}
    </Card>
  );
}
