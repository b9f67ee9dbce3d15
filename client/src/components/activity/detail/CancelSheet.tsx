import { CANCEL_REASON_LENGTH, routes, type Activity } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Field } from '@/components/shared/Field';
import { Sheet } from '@/components/shared/Sheet';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useIntent } from '@/hooks/intents/useIntent';

export function CancelSheet({
  activity: { id, title },
  onClose,
}: {
  activity: Activity;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useSession();
  const [reason, setReason] = useState('');
  const cancelling = useIntent('cancelActivity', { about: (input) => input.id === id, inPlace: true });
  const problem = routes.cancelActivity.body.safeParse({ reason }).error?.issues[0]?.message;

  async function close(): Promise<void> {
    const question = {
      title: t('activity.dropReason'),
      confirmLabel: t('activity.discardYes'),
      cancelLabel: t('common.back'),
    };
    if (reason === '' || cancelling.busy || (await feedback.confirm(question))) onClose();
  }

  return (
    <Sheet title={t('activity.cancelQuestion')} guarded={reason !== ''} onClose={close}>
      <Words tone="muted">{t('activity.cancelWhy')}</Words>
      <Field
        label={t('activity.cancelReason')}
        placeholder={t('activity.cancelReasonHint')}
        value={reason}
        max={CANCEL_REASON_LENGTH.max}
        error={problem}
        editable={!cancelling.busy}
        onChangeText={setReason}
      />
      {cancelling.error && <Banner message={cancelling.error.message} />}
      <View className="gap-2">
        <Button
          kind="danger"
          label={t('activity.cancelYes')}
          busy={cancelling.busy}
          disabled={problem !== undefined}
          onPress={() => cancelling.ask({ id, title, reason }, onClose)}
        />
        {!cancelling.busy && <Button kind="quiet" label={t('activity.keep')} onPress={onClose} />}
      </View>
    </Sheet>
  );
}
