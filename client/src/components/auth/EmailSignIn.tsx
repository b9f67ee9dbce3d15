import { Email } from '@tds/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Field } from '@/components/shared/Field';
import { Words } from '@/components/shared/Words';
import { useVisit } from '@/context/session';
import { useAwaitedMail } from '@/hooks/accounts/useAwaitedMail';
import { useSignInMail } from '@/hooks/accounts/useEmailSignIn';
import { useShortScreen } from '@/hooks/useShortScreen';
import { CodeStep } from './CodeStep';

/** `children`, the other ways in, make room for the code once a mail is sent. */
export function EmailSignIn({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useVisit();
  const short = useShortScreen();
  const [email, setEmail] = useState('');
  const [sentTo, setSentTo] = useAwaitedMail();
  const mail = useSignInMail();
  const fieldError = mail.error?.fields.email;
  // The mail may have gone out although its answer was lost, and a driver who has asked too often has earlier ones.
  const mayHaveCode = mail.error?.mayPass && Email.safeParse(email).data;

  function send(): void {
    if (mail.isPending) return;
    if (sentTo) mail.mutate(sentTo, { onSuccess: () => feedback.toast(t('account.sentAgain', { email: sentTo })) });
    else mail.mutate(email, { onSuccess: setSentTo });
  }

  function turnTo(address: string | null): void {
    mail.reset();
    setSentTo(address);
  }

  return (
    <>
      {mail.error && !fieldError && (
        <Banner message={mail.error.message} action={{ label: t('common.retry'), onPress: send }} />
      )}
      {sentTo ? (
        <>
          <CodeStep email={sentTo} />
          <View className="flex-row flex-wrap justify-center">
            <Button kind="plain" label={t('account.sendAgain')} busy={mail.isPending} onPress={send} />
            <Button kind="plain" label={t('account.otherAddress')} onPress={() => turnTo(null)} />
          </View>
        </>
      ) : (
        <>
          {!short && (
            <Words kind="label" tone="muted" className="-mb-1 mt-0.5">
              {t('account.signInOrUp')}
            </Words>
          )}
          <Field
            hideLabel
            icon="mail-outline"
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
          <Button large label={t('account.sendLink')} busy={mail.isPending} onPress={send} />
          {mayHaveCode && <Button kind="soft" label={t('account.haveCode')} onPress={() => turnTo(mayHaveCode)} />}
          {children}
        </>
      )}
    </>
  );
}
