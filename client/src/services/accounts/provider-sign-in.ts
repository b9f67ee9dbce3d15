import type { Provider, ProviderProof, ServerInfo } from '@tds/contract';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

/** What a provider's sheet gave, or nothing if the driver closed it. Neither library hashes the nonce that it is handed. */
type Sheet = (nonceHash: string, server: ServerInfo) => Promise<{ idToken: string; authorizationCode?: string } | null>;

export type Obstacle = 'notIphone' | 'notInBuild' | 'notOnServer';

const googleIosClientId = (): string | undefined => process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

const SHEETS: Record<Provider, Sheet> = {
  async apple(nonce) {
    try {
      // The real name is not asked for: strangers see the display name, so the driver chooses it.
      const credential = await signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] });
      // `signInAsync` throws when either is missing.
      return { idToken: credential.identityToken!, authorizationCode: credential.authorizationCode! };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
  async google(nonce, { googleClientId }) {
    GoogleOneTapSignIn.configure({ webClientId: googleClientId ?? '', iosClientId: googleIosClientId(), nonce });
    await GoogleOneTapSignIn.checkPlayServices();
    // On iOS the quieter `signIn` hands back the last token, with its spent nonce.
    const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
    if (type === 'cancelled') return null;
    if (!data) throw new Error(type);
    // The library would keep the address and Google's tokens on the phone past our own sign-out.
    await GoogleOneTapSignIn.signOut().catch(() => {});
    return { idToken: data.idToken };
  },
};

/** Why a provider cannot be used, as far as is known: `server` is missing until it has answered. */
export function obstacleTo(provider: Provider, server?: ServerInfo): Obstacle | undefined {
  const onIphone = Platform.OS === 'ios';
  if (provider === 'apple' && !onIphone) return 'notIphone';
  if (provider === 'google' && onIphone && !googleIosClientId()) return 'notInBuild';
  if (server && !(provider === 'apple' ? server.appleSignIn : server.googleClientId)) return 'notOnServer';
  return undefined;
}

/** Opens the provider's own sheet. Gives nothing if the driver closes it. */
export async function askProvider(provider: Provider, server: ServerInfo): Promise<ProviderProof | null> {
  const nonce = randomUUID();
  const answer = await SHEETS[provider](await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce), server);
  return answer && { provider, nonce, ...answer };
}
