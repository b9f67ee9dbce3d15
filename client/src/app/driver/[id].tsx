import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FriendActions, RemoveFriend } from '@/components/friends/FriendActions';
import { DriverProfile } from '@/components/nearby/DriverProfile';
import { SafetyActions } from '@/components/safety/SafetyActions';
import { Empty } from '@/components/shared/Empty';
import { goBack, Page, Scroll } from '@/components/shared/Page';
import { Remote } from '@/components/shared/Remote';
import { useMe } from '@/hooks/accounts/useMe';
import { usePerson } from '@/hooks/people/usePerson';

export default function DriverRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePerson(id);
  const isSelf = useMe().id === id;
  const missing = (
    <Empty
      icon="person-outline"
      title={t('privacy.profile.missing')}
      hint={t('privacy.profile.missingHint')}
      action={{ label: t('privacy.profile.leave'), onPress: goBack }}
    />
  );
  return (
    <Page title={t('privacy.profile.title')}>
      <Remote query={query} missing={missing}>
        {(person) => (
          <Scroll>
            <DriverProfile person={person}>{!isSelf && <FriendActions person={person} />}</DriverProfile>
            {person.relation === 'friends' && <RemoveFriend person={person} />}
            {!isSelf && <SafetyActions person={person} />}
          </Scroll>
        )}
      </Remote>
    </Page>
  );
}
