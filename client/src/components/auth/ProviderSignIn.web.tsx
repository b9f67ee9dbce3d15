import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClosedProvider } from './ClosedProvider';

/** In a browser, both would load a script from the provider. */
export function ProviderSignIn(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ClosedProvider provider="apple" reason={t('account.providers.notIphone')} />
      <ClosedProvider provider="google" reason={t('account.providers.notPhone')} />
    </>
  );
}
