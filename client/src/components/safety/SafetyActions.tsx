import type { NamedDriver } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { goBack } from '@/components/shared/Page';
import { useSession } from '@/context/session';
import { useIntent } from '@/hooks/intents/useIntent';

export function SafetyActions({ person, onReport }: { person: NamedDriver; onReport(): void }): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useSession();
  const block = useIntent('block', { about: ({ driver }) => driver.id === person.id });
  const name = person.displayName;

  async function askToBlock(): Promise<void> {
    const question = {
      title: t('safety.block.question', { name }),
      message: t('safety.block.effect'),
      confirmLabel: t('safety.block.action'),
      destructive: true,
    };
    if (await feedback.confirm(question)) block.ask({ driver: { id: person.id, displayName: name } }, goBack);
  }

  return (
    <View className="flex-row gap-2">
      <Button
        kind="plain"
        icon="ban-outline"
        className="flex-1"
        label={t('safety.block.action')}
        busy={block.busy}
        onPress={askToBlock}
      />
      <Button
        kind="plain"
        icon="flag-outline"
        className="flex-1"
        label={t('safety.report.action')}
        onPress={onReport}
      />
    </View>
  );
}
