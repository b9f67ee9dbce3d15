import type { NamedDriver } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
}

function RestrictedDriver({ name, question, busy, onRelease }: Props): ReactElement {
  const { feedback } = useSession();
  async function ask(): Promise<void> {
    if (await feedback.confirm(question)) onRelease();
  }
  return (
    <Card className="flex-row flex-wrap items-center">
      <Avatar person={{ displayName: name, photoUrl: null }} size={44} />
      <Words kind="strong" className="shrink grow basis-32">
        {name}
      </Words>
      <Button kind="soft" className="grow" label={question.confirmLabel} busy={busy} onPress={ask} />
    </Card>
  );
}

export function BlockedDriver({ driver: { id, displayName: name } }: { driver: NamedDriver }): ReactElement {
  const { t } = useTranslation();
  const unblock = useIntent('unblock', { about: ({ driver }) => driver.id === id });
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
      onRelease={() => unblock.ask({ driver: { id, displayName: name } })}
    />
  );
}

export function SuspendedDriver({ driver }: { driver: NamedDriver }): ReactElement {
  const { t } = useTranslation();
  const lift = useIntent('liftSuspension', { about: (input) => input.driver.id === driver.id });
  const name = driver.displayName || t('safety.unnamed');
  const question = { title: t('safety.moderation.liftQuestion', { name }), confirmLabel: t('safety.moderation.lift') };
  return <RestrictedDriver name={name} question={question} busy={lift.busy} onRelease={() => lift.ask({ driver })} />;
}
