import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClosedProvider } from './ClosedProvider';

/** In a browser, both would load a script from the provider. */
export function ProviderSignIn(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <ClosedProvider provider="apple" reason={t('account.providers.notIphone')} />
      <ClosedProvider provider="google" reason={t('account.providers.notPhone')} />
    </View>
  );
}
