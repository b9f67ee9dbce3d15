import type { ActivityDetail, NameCard } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Words } from '@/components/shared/Words';
import { useIntent } from '@/hooks/intents/useIntent';
import type { InputOf } from '@/services/intents/kinds';
import { DriverLink } from './DriverLink';

function Asker({ id, person }: { id: string; person: NameCard }): ReactElement {
  const { t } = useTranslation();
  const name = person.displayName;
  const answer = { id, guest: { id: person.id, displayName: name } };
  const about = (input: InputOf<'acceptAsker'>): boolean => input.id === id && input.guest.id === person.id;
  const [accepting, declining] = [useIntent('acceptAsker', { about }), useIntent('declineAsker', { about })];
  return (
    <View className="gap-2">
      <DriverLink person={person} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="quiet"
          className="grow"
          label={t('activity.decline')}
          name={t('intents.names.decline', { name })}
          busy={declining.busy}
          disabled={accepting.busy}
          onPress={() => declining.ask(answer)}
        />
        <Button
          kind="chosen"
          className="grow"
          label={t('activity.accept')}
          name={t('intents.names.accept', { name })}
          busy={accepting.busy}
          disabled={declining.busy}
          onPress={() => accepting.ask(answer)}
        />
      </View>
    </View>
  );
}

export function Askers({ activity: { id, askers = [] } }: { activity: ActivityDetail }): ReactElement | null {
  const { t } = useTranslation();
  if (askers.length === 0) return null;
  return (
    <Card>
      <Words kind="heading">{t('activity.askers', { count: askers.length })}</Words>
      {askers.map((person) => (
        <Asker key={person.id} id={id} person={person} />
      ))}
    </Card>
  );
}
