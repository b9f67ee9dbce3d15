import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CallLayer } from '@/components/call/CallLayer';
import { OfflineShell } from '@/components/shared/OfflineShell';
import { Page } from '@/components/shared/Page';
import { Remote } from '@/components/shared/Remote';
import { SheetHost } from '@/components/shared/Sheet';
import { useSession, useSessionIfAny } from '@/context/session';
import { useAccountStage, type Stage } from '@/hooks/accounts/useAccountStage';
import { useReminders } from '@/hooks/activities/useReminders';
import { useCall } from '@/hooks/calls/useCall';
import { useWaitingLink } from '@/hooks/links/useWaitingLink';
import { useNotifications } from '@/hooks/notices/useNotifications';
import { Overlays } from './Overlays';
import { PendingBar } from './PendingBar';

/** The stages in which each screen exists. A driver lands on the first one that is open to them. */
const SCREENS: Record<string, Stage[]> = {
  'auth/welcome': ['signedOut'],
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
  '(settings)/private-place': ['ready'],
  '(settings)/help': ['signedOut', 'suspended', 'ready'],
  '(settings)/closed-chats': ['ready'],
  run: ['ready'],
  link: ['signedOut', 'ready'],
  'auth/link': ['signedOut', 'suspended', 'profile', 'location', 'ready'],
};

function Routes({ stage }: { stage: Stage }): ReactElement {
  useWaitingLink(stage);
  return (
    <SheetHost>
      <Stack screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS).map(([name, stages]) => (
          <Stack.Protected key={name} guard={stages.includes(stage)}>
            <Stack.Screen name={name} />
          </Stack.Protected>
        ))}
      </Stack>
    </SheetHost>
  );
}

function AccountLoading(): ReactElement {
  const { t } = useTranslation();
  const { replica } = useSession();
  const query = { data: undefined, error: useStore(replica.state).failure, refetch: replica.catchUpAfresh };
  return (
    <Page title={t('common.appName')} back={false}>
      <Remote query={query}>{() => null}</Remote>
    </Page>
  );
}

function SignedIn(): ReactElement {
  const { reporter } = useSession();
  const stage = useAccountStage();
  const { inFront } = useCall();
  useNotifications();
  useReminders();
  useEffect(() => (stage === 'ready' ? reporter.run() : undefined), [reporter, stage]);
  if (!stage) return <AccountLoading />;
  return (
    <>
      <CallLayer>
        <PendingBar>
          <Routes stage={stage} />
        </PendingBar>
      </CallLayer>
      <Overlays calling={inFront} />
      {stage === 'ready' && <OfflineShell />}
    </>
  );
}

export function Screens(): ReactElement {
  if (useSessionIfAny()) return <SignedIn />;
  return (
    <>
      <Routes stage="signedOut" />
      <Overlays />
    </>
  );
}
