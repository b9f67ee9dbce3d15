import { ERASURE_DAYS } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Field } from '@/components/shared/Field';
import { Page, Scroll } from '@/components/shared/Page';
import { Words } from '@/components/shared/Words';
import { useMe } from '@/hooks/accounts/useMe';
import { useIntent } from '@/hooks/intents/useIntent';

export default function DeleteAccountRoute(): ReactElement {
  const { t } = useTranslation();
  const { status } = useMe();
  const deletion = useIntent('deleteAccount', { inPlace: true });
  const [typed, setTyped] = useState('');
  const word = t('safety.deletion.word');
  const confirmed = typed.trim() === word;
  const onlyCaseDiffers = !confirmed && typed.trim().toUpperCase() === word;
  const footer = (
    <>
      {deletion.error && <Banner message={deletion.error.message} />}
      <Button
        kind="danger"
        icon="trash-outline"
        label={t('safety.deletion.action')}
        disabled={!confirmed}
        busy={deletion.busy}
        onPress={() => deletion.ask({})}
      />
    </>
  );
  return (
    <Page title={t('safety.deletion.title')} footer={footer}>
      <Scroll>
        <Banner kind="warning" message={t('safety.deletion.final')} />
        <Card>
          <Words kind="strong">{t('safety.deletion.atOnce')}</Words>
          <Words tone="muted">{t('safety.deletion.atOnceWhat')}</Words>
          <Words kind="strong">{t('safety.deletion.later', { days: ERASURE_DAYS })}</Words>
          <Words tone="muted">{t('safety.deletion.laterWhat')}</Words>
        </Card>
        {status === 'suspended' && <Banner kind="note" message={t('safety.deletion.suspensionStays')} />}
        <Field
          label={t('safety.deletion.typeWord', { word })}
          value={typed}
          onChangeText={setTyped}
          error={onlyCaseDiffers ? t('safety.deletion.capitals') : undefined}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
        />
      </Scroll>
    </Page>
  );
}
