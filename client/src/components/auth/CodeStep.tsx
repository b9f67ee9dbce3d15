import { SIGN_IN_MINUTES } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Announce } from '@/components/shared/Announce';
import { Button } from '@/components/shared/Button';
import { Field } from '@/components/shared/Field';
import { Words } from '@/components/shared/Words';
import { useEmailSignIn } from '@/hooks/accounts/useEmailSignIn';
import { useServerInfo } from '@/hooks/accounts/useServerInfo';

export function CodeStep({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const signIn = useEmailSignIn();
  const info = useServerInfo();
  const submit = (): void => void (signIn.isPending || signIn.mutate({ email, code }));
  return (
    <>
      <Announce>{t('account.checkMail', { email, minutes: SIGN_IN_MINUTES })}</Announce>
      {info.data?.localMail && (
        <Words kind="label" tone="brand">
          {t('account.localMail')}
        </Words>
      )}
      <Field
        hideLabel
        icon="keypad-outline"
        label={t('account.code')}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submit}
        error={signIn.error?.message}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <Button large label={t('account.signIn')} busy={signIn.isPending} onPress={submit} />
    </>
  );
}
