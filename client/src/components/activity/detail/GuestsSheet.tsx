import type { ActivityDetail, NameCard } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from '@/components/shared/RoundButton';
import { Sheet } from '@/components/shared/Sheet';
import { Tag } from '@/components/shared/Tag';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useIntent } from '@/hooks/intents/useIntent';
import { useReplica } from '@/hooks/replica/useHeld';
import { DriverLink } from './DriverLink';

function RemoveButton({ id, person }: { id: string; person: NameCard }): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useSession();
  const name = person.displayName;
  const removal = useIntent('removeGuest', { about: (input) => input.id === id && input.guest.id === person.id });

  async function remove(): Promise<void> {
    const question = {
      title: t('activity.removeQuestion', { name }),
      message: t('activity.removeWhy'),
      confirmLabel: t('activity.removeYes'),
      destructive: true,
    };
    if (await feedback.confirm(question)) removal.ask({ id, guest: { id: person.id, displayName: name } });
  }

  const label = t('activity.removeGuest', { name });
  return <RoundButton icon="person-remove-outline" label={label} disabled={removal.busy} onPress={remove} />;
}

interface Props {
  activity: ActivityDetail;
  open: boolean;
  onClose(): void;
}

export function GuestsSheet({ activity, open, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, host, hosting, participants, participantCount } = activity;
  const chat = useReplica(({ chats }) => chats.conversations.find(({ activityId }) => activityId === id));
  const removes = hosting && (open || chat?.canSend !== false);
  const unnamed = participantCount - participants.length;
  return (
    <Sheet title={t('activity.participants')} onClose={onClose}>
      <View className="gap-2">
        {participants.map((person) => (
          <View key={person.id} className="flex-row items-center gap-2">
            <DriverLink person={person} onOpen={onClose} />
            <View>
              {person.id === host?.id ? (
                <Tag label={t('activity.host')} />
              ) : (
                removes && <RemoveButton id={id} person={person} />
              )}
            </View>
          </View>
        ))}
        {unnamed > 0 && <Words tone="muted">{t('activity.unnamed', { count: unnamed })}</Words>}
      </View>
    </Sheet>
  );
}
