import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LinkSignIn } from '@/components/auth/LinkSignIn';
import { ScenePage } from '@/components/auth/ScenePage';
import { SwitchAccount } from '@/components/auth/SwitchAccount';
import { useSessionIfAny } from '@/context/session';

/** Opening the link spends nothing, since mail scanners open links too. Only a tap signs in. */
export default function SignInLinkRoute(): ReactElement {
  const token = new URLSearchParams(useLocalSearchParams<{ '#'?: string }>()['#']).get('token') ?? '';
  return <ScenePage>{useSessionIfAny() ? <SwitchAccount token={token} /> : <LinkSignIn token={token} />}</ScenePage>;
}
