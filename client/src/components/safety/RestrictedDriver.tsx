import type { NamedDriver } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Words } from '@/components/shared/Words';
import { useUnblock } from '@/hooks/useBlocks';
import { useLiftSuspension } from '@/hooks/useModeration';
import { confirm, type Question } from '@/services/feedback';

interface Props {
  name: string;
  question: Question;
  busy: boolean;
  onRelease(): void;
}

function RestrictedDriver({ name, question, busy, onRelease }: Props): ReactElement {
  async function ask(): Promise<void> {
    if (await confirm(question)) onRelease();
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
  const unblock = useUnblock();
  const question = {
    title: t('safety.block.undoQuestion', { name }),
    message: t('safety.block.undoEffect'),
    confirmLabel: t('safety.block.undo'),
  };
  return (
    <RestrictedDriver name={name} question={question} busy={unblock.isPending} onRelease={() => unblock.mutate(id)} />
  );
}

export function SuspendedDriver({ driver }: { driver: NamedDriver }): ReactElement {
  const { t } = useTranslation();
  const lift = useLiftSuspension();
  const name = driver.displayName || t('safety.unnamed');
  const question = { title: t('safety.moderation.liftQuestion', { name }), confirmLabel: t('safety.moderation.lift') };
  return (
    <RestrictedDriver name={name} question={question} busy={lift.isPending} onRelease={() => lift.mutate(driver.id)} />
  );
}
