import type { Provider } from '@tds/contract';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoogleSignInButton } from 'react-native-nitro-google-signin';
import { Banner } from '@/components/shared/Banner';
import { NIGHT } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { useProviderSignIn } from '@/hooks/accounts/useProviderSignIn';
import { useServerInfo } from '@/hooks/accounts/useServerInfo';
import { obstacleTo } from '@/services/accounts/provider-sign-in';
import { ClosedProvider } from './ClosedProvider';

const PROVIDERS = ['apple', 'google'] as const;
const FRAME = { width: '100%', height: 48 } as const;

/** The providers' own buttons, which their store and branding rules ask for. */
function BrandButton({ provider, onPress }: { provider: Provider; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const night = usePalette() === NIGHT;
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
  const { data: server } = useServerInfo();
  const { mutate, variables, error, isPending } = useProviderSignIn();

  function option(provider: Provider): ReactElement {
    const obstacle = obstacleTo(provider, server);
    if (obstacle || !server)
      return (
        <ClosedProvider key={provider} provider={provider} reason={t(`account.providers.${obstacle ?? 'waiting'}`)} />
      );
    if (isPending && variables.provider === provider) return <ClosedProvider key={provider} provider={provider} />;
    return (
      <BrandButton
        key={provider}
        provider={provider}
        onPress={() => void (isPending || mutate({ provider, server }))}
      />
    );
  }

  return (
    <>
      {error && (
        <Banner message={error.message} action={{ label: t('common.retry'), onPress: () => mutate(variables) }} />
      )}
      {PROVIDERS.map(option)}
    </>
  );
}
