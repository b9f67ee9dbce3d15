import type { NamedDriver } from '@tds/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useIntent } from '@/hooks/intents/useIntent';
import type { Question } from '@/services/session/feedback';

interface Props {
  name: string;
  question: Question;
  busy: boolean;
  onRelease(): void;
  /** Another button. */
  children?: ReactNode;
}

function RestrictedDriver({ name, question, busy, onRelease, children }: Props): ReactElement {
  const { feedback } = useSession();
  async function ask(): Promise<void> {
    if (await feedback.confirm(question)) onRelease();
  }
  return (
    <Card tight>
      <View className="flex-row items-center gap-3">
        <Avatar person={{ displayName: name, photoUrl: null }} size={52} />
        <Words kind="name" className="flex-1">
          {name}
        </Words>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {children}
        <Button kind="quiet" className="max-w-full grow" label={question.confirmLabel} busy={busy} onPress={ask} />
      </View>
    </Card>
  );
}

export function BlockedDriver({ driver, onReport }: { driver: NamedDriver; onReport(): void }): ReactElement {
  const { t } = useTranslation();
  const unblock = useIntent('unblock', { about: (input) => input.driver.id === driver.id });
  const name = driver.displayName || t('safety.unnamed');
  const question = {
    title: t('safety.block.undoQuestion', { name }),
    message: t('safety.block.undoEffect'),
    confirmLabel: t('safety.block.undo'),
  };
  return (
    <RestrictedDriver
      name={name}
      question={question}
      busy={unblock.busy}
      onRelease={() => unblock.ask({ driver: { id: driver.id, displayName: name } })}
    >
      <Button
        kind="soft"
        icon="flag-outline"
        className="max-w-full grow"
        label={t('safety.report.action')}
        onPress={onReport}
      />
    </RestrictedDriver>
  );
}

export function SuspendedDriver({ driver }: { driver: NamedDriver }): ReactElement {
  const { t } = useTranslation();
  const lift = useIntent('liftSuspension', { about: (input) => input.driver.id === driver.id });
  const name = driver.displayName || t('safety.unnamed');
  const question = { title: t('safety.moderation.liftQuestion', { name }), confirmLabel: t('safety.moderation.lift') };
  return <RestrictedDriver name={name} question={question} busy={lift.busy} onRelease={() => lift.ask({ driver })} />;
}
