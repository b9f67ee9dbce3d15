import type { NameCard } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/shared/Avatar';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useMe } from '@/hooks/accounts/useMe';

/** A face and a name that open the profile. */
export function DriverLink({ person, onOpen }: { person: NameCard; onOpen?(): void }): ReactElement {
  const { t } = useTranslation();
  const [name, isMe] = [person.displayName, person.id === useMe().id];
  function open(): void {
    onOpen?.();
    router.push(`/driver/${person.id}`);
  }
  return (
    <Tappable
      role="link"
      disabled={isMe}
      onPress={open}
      className="min-h-12 shrink grow flex-row items-center gap-3 active:opacity-70"
    >
      <Avatar person={person} size={48} />
      <Words kind="name" className="shrink">
        {isMe ? t('activity.you', { name }) : name}
      </Words>
    </Tappable>
  );
}
