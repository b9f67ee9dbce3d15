import type { ActivityDetail, NameCard } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Card } from '@/components/shared/Card';
import { RoundButton } from '@/components/shared/RoundButton';
import { Tag } from '@/components/shared/Tag';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useMe } from '@/hooks/accounts/useMe';
import { useIntent } from '@/hooks/intents/useIntent';

export function Participants({ activity, open }: { activity: ActivityDetail; open: boolean }): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useSession();
  const me = useMe();
  const removal = useIntent('removeGuest', { about: ({ id }) => id === activity.id });

  async function remove({ id, displayName: name }: NameCard): Promise<void> {
    const question = {
      title: t('activity.removeQuestion', { name }),
      message: t('activity.removeWhy'),
      confirmLabel: t('activity.removeYes'),
      destructive: true,
    };
    if (await feedback.confirm(question)) removal.ask({ id: activity.id, guest: { id, displayName: name } });
  }

  return (
    <Card>
      <Words kind="heading">{t('activity.participants')}</Words>
      {activity.participants.map((person) => {
        const [name, isMe] = [person.displayName, person.id === me.id];
        return (
          <View key={person.id} className="flex-row items-center gap-2">
            <Tappable
              role="link"
              disabled={isMe}
              onPress={() => router.push(`/driver/${person.id}`)}
              className="min-h-12 flex-1 flex-row items-center gap-3 active:opacity-70"
            >
              <Avatar person={person} size={44} />
              <Words kind="strong" className="flex-1">
                {isMe ? t('activity.you', { name }) : name}
              </Words>
              {person.id === activity.host?.id && (
                <View>
                  <Tag label={t('activity.host')} />
                </View>
              )}
            </Tappable>
            {activity.hosting && open && !isMe && (
              <RoundButton
                icon="person-remove-outline"
                label={t('activity.removeGuest', { name })}
                disabled={removal.busy}
                onPress={() => remove(person)}
              />
            )}
          </View>
        );
      })}
    </Card>
  );
}
