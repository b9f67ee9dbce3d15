import { SIGN_IN_MINUTES } from '@tds/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Field } from '@/components/shared/Field';
import { Words } from '@/components/shared/Words';
import { useEmailSignIn, useSignInMail } from '@/hooks/accounts/useEmailSignIn';
import { useServerInfo } from '@/hooks/accounts/useServerInfo';

function CodeStep({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const signIn = useEmailSignIn();
  const info = useServerInfo();
  const submit = (): void => signIn.mutate({ email, code });
  return (
    <>
      <Words>{t('account.checkMail', { email, minutes: SIGN_IN_MINUTES })}</Words>
      {info.data?.localMail && <Banner kind="note" message={t('account.localMail')} />}
      <Field
        label={t('account.code')}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submit}
        error={signIn.error?.message}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <Button label={t('account.signIn')} busy={signIn.isPending} onPress={submit} />
    </>
  );
}

/** The greeting and `children`, the other ways in, make room for the code once a mail is sent. */
export function EmailSignIn({ greeting, children }: { greeting: ReactNode; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [sentTo, setSentTo] = useState<string>();
  const mail = useSignInMail();
  const send = (): void => mail.mutate(email, { onSuccess: setSentTo });
  const fieldError = mail.error?.fields.email;
  return (
    <>
      {mail.error && !fieldError && (
        <Banner message={mail.error.message} action={{ label: t('common.retry'), onPress: send }} />
      )}
      {sentTo ? (
        <>
          <CodeStep email={sentTo} />
          <Button kind="soft" label={t('account.sendAgain')} busy={mail.isPending} onPress={send} />
          <Button kind="plain" label={t('account.otherAddress')} onPress={() => setSentTo(undefined)} />
        </>
      ) : (
        <>
          {greeting}
          <Field
            label={t('account.email')}
            value={email}
            onChangeText={setEmail}
            onSubmitEditing={send}
            error={fieldError}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Button icon="mail" label={t('account.sendLink')} busy={mail.isPending} onPress={send} />
          <Words tone="muted" className="text-center">
            {t('account.or')}
          </Words>
          {children}
        </>
      )}
    </>
  );
}
