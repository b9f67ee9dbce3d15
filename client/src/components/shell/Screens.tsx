import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallLayer } from '@/components/call/CallLayer';
import { Page } from '@/components/shared/Page';
import { Remote } from '@/components/shared/Remote';
import { SignedInAccount } from '@/context/account';
import { useAccountStage, type Stage } from '@/hooks/useAccountStage';
import { useIncomingCalls } from '@/hooks/useCall';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useLocationReporting } from '@/hooks/useLocationReporting';
import { useSessionSocket } from '@/hooks/useSessionSocket';

/** The stages in which each screen exists. A driver lands on the first one that is open to them. */
const SCREENS: Record<string, Stage[]> = {
  'auth/welcome': ['signedOut'],
  'auth/link': ['signedOut'],
  suspended: ['suspended'],
  'onboarding/profile': ['profile'],
  'onboarding/location': ['location'],
  '(tabs)': ['ready'],
  'activity/[id]': ['ready'],
  'activity/mine': ['ready'],
  'driver/[id]': ['ready'],
  'chat/[id]': ['ready'],
  notices: ['ready'],
  '(settings)/settings': ['ready'],
  '(settings)/edit-profile': ['ready'],
  '(settings)/visibility': ['ready'],
  '(settings)/blocked': ['ready'],
  '(settings)/moderation': ['ready'],
  '(settings)/delete-account': ['ready', 'suspended'],
};

/** The work that goes on behind every screen of a signed-in driver. */
function Background(): null {
  useLiveUpdates();
  useIncomingCalls();
  useSessionSocket();
  useLocationReporting();
  return null;
}

export function Screens(): ReactElement | null {
  const { t } = useTranslation();
  const { stage, lastAccount, query } = useAccountStage();
  if (stage === 'starting') return null;
  if (stage === 'unknown')
    return (
      <Page title={t('common.appName')} back={false}>
        <Remote query={query}>{() => null}</Remote>
      </Page>
    );
  return (
    <SignedInAccount value={lastAccount}>
      <CallLayer>
        <BottomSheetModalProvider>
          {stage === 'ready' && <Background />}
          <Stack screenOptions={{ headerShown: false }}>
            {Object.entries(SCREENS).map(([name, stages]) => (
              <Stack.Protected key={name} guard={stages.includes(stage)}>
                <Stack.Screen name={name} />
              </Stack.Protected>
            ))}
          </Stack>
        </BottomSheetModalProvider>
      </CallLayer>
    </SignedInAccount>
  );
}
