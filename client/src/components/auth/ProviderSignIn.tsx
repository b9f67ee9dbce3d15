import type { Provider } from '@tds/contract';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GoogleSignInButton } from 'react-native-nitro-google-signin';
import { Banner } from '@/components/shared/Banner';
import { useVisit } from '@/context/session';
import { useProviderSignIn } from '@/hooks/accounts/useProviderSignIn';
import { useServerInfo } from '@/hooks/accounts/useServerInfo';
import { useNight } from '@/hooks/useNight';
import { obstacleTo } from '@/services/accounts/provider-sign-in';
import { ClosedProvider } from './ClosedProvider';

const PROVIDERS = ['apple', 'google'] as const;
const FRAME = { width: '100%', height: 48 } as const;

/** The providers' own buttons, which their store and branding rules ask for. */
function BrandButton({ provider, onPress }: { provider: Provider; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const night = useNight();
  const shared = {
    accessibilityRole: 'button',
    accessibilityLabel: t(`account.providers.${provider}.action`),
    style: FRAME,
    onPress,
  } as const;
  return provider === 'apple' ? (
    <AppleAuthenticationButton
      {...shared}
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={night ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={12}
    />
  ) : (
    <GoogleSignInButton
      {...shared}
      signInBehavior="none"
      size="wide"
      colorScheme={night ? 'dark' : 'light'}
      disabled={false}
    />
  );
}

export function ProviderSignIn(): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useVisit();
  const { data: server } = useServerInfo();
  const { mutate, variables, error, isPending } = useProviderSignIn();

  function start(provider: Provider): void {
    if (!server) feedback.toast(t('account.providers.waiting'));
    else if (!isPending) mutate({ provider, server });
  }

  function option(provider: Provider): ReactElement {
    const obstacle = obstacleTo(provider, server);
    if (obstacle)
      return <ClosedProvider key={provider} provider={provider} reason={t(`account.providers.${obstacle}`)} />;
    if (isPending && variables.provider === provider) return <ClosedProvider key={provider} provider={provider} />;
    return <BrandButton key={provider} provider={provider} onPress={() => start(provider)} />;
  }

  return (
    <>
      {error && (
        <Banner message={error.message} action={{ label: t('common.retry'), onPress: () => mutate(variables) }} />
      )}
      <View className="flex-row flex-wrap gap-2.5">{PROVIDERS.map(option)}</View>
    </>
  );
}
