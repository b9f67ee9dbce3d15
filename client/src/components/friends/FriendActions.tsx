import type { Person, Relation } from '@tds/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallButtons } from '@/components/call/CallButtons';
import { Button } from '@/components/shared/Button';
import { useFriendship, type FriendAction } from '@/hooks/friends/useFriendship';

type Offer = { action: FriendAction } & Pick<ComponentProps<typeof Button>, 'kind' | 'icon' | 'large' | 'className'>;

const OFFERS: Record<Relation, Offer[]> = {
  none: [{ action: 'add', icon: 'person-add', large: true }],
  sent: [{ action: 'cancel', kind: 'quiet' }],
  received: [{ action: 'accept' }, { action: 'decline', kind: 'quiet' }],
  friends: [{ action: 'message', icon: 'chatbubble', large: true, className: 'w-full' }],
};

export function FriendActions({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const { act, running } = useFriendship(person);
  return (
    <View className="flex-row flex-wrap gap-2">
      {OFFERS[person.relation].map(({ action, ...look }) => (
        <Button
          key={action}
          className="max-w-full grow"
          {...look}
          label={t(`social.friends.${action}`)}
          busy={running === action}
          disabled={running !== undefined && running !== action}
          onPress={() => act(action)}
        />
      ))}
      {person.relation === 'friends' && <CallButtons person={person} />}
    </View>
  );
}

export function RemoveFriend({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const { act, running } = useFriendship(person);
  return (
    <Button
      kind="plain"
      icon="person-remove-outline"
      label={t('social.friends.remove')}
      busy={running !== undefined}
      onPress={() => act('remove')}
    />
  );
}
