import type { NamedDriver } from '@tds/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FriendActions, RemoveFriend } from '@/components/friends/FriendActions';
import { DriverProfile } from '@/components/nearby/DriverProfile';
import { ReportSheet } from '@/components/safety/ReportSheet';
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
  const [reported, setReported] = useState<NamedDriver>();
  const missing = (
    <Empty
      drawing="map"
      icon="person"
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
            {!isSelf && (
              <SafetyActions person={person} onReport={() => setReported({ id, displayName: person.displayName })} />
            )}
          </Scroll>
        )}
      </Remote>
      {reported && (
        <ReportSheet
          targetType="user"
          targetId={reported.id}
          author={reported}
          onClose={() => setReported(undefined)}
        />
      )}
    </Page>
  );
}
