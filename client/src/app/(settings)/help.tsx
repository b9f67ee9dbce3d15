import { DISTANCE_FLOOR_KM } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PublicPages } from '@/components/safety/PublicPages';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Page, Scroll } from '@/components/shared/Page';
import { Words } from '@/components/shared/Words';
import { useSessionIfAny } from '@/context/session';
import { useMe } from '@/hooks/accounts/useMe';
import { measuresIn } from '@/utils/units';

const TOPICS = {
  trouble: [
    ['report', 'flag'],
    ['block', 'ban'],
  ],
  meeting: [
    ['inPublic', 'bulb'],
    ['tell', 'call'],
    ['keep', 'card'],
    ['choose', 'hand-left'],
  ],
  privacy: [
    ['blurred', 'shield-checkmark'],
    ['hidden', 'eye-off'],
    ['pins', 'location'],
  ],
} as const;

function Topic({ name, children }: { name: keyof typeof TOPICS; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const floor = { km: measuresIn('km').length(DISTANCE_FLOOR_KM), mi: measuresIn('mi').length(DISTANCE_FLOOR_KM) };
  return (
    <Card>
      <Words kind="heading">{t(`help.topics.${name}`)}</Words>
      {TOPICS[name].map(([tip, icon]) => (
        <View key={tip} className="flex-row gap-3">
          <View className="h-9 w-9 items-center justify-center rounded-full bg-commonSoft">
            <Icon name={icon} tone="onCommonSoft" size={18} />
          </View>
          <Words className="flex-1">{t(`help.tips.${tip}`, floor)}</Words>
        </View>
      ))}
      {children}
    </Card>
  );
}

function ClosedChatsButton(): ReactElement | null {
  const { t } = useTranslation();
  if (useMe().status !== 'active') return null;
  return <Button kind="soft" label={t('safety.closed.title')} onPress={() => router.push('/closed-chats')} />;
}

/** Opens without an account too. */
export default function HelpRoute(): ReactElement {
  const { t } = useTranslation();
  const signedIn = useSessionIfAny() !== undefined;
  return (
    <Page title={t('help.title')} subtitle={t('help.summary')}>
      <Scroll>
        <Topic name="trouble">{signedIn && <ClosedChatsButton />}</Topic>
        <Banner kind="note" message={t('help.emergency')} />
        <Topic name="meeting" />
        <Topic name="privacy" />
        <Card>
          <PublicPages />
        </Card>
      </Scroll>
    </Page>
  );
}
