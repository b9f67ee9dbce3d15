import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkedDriver } from '@/components/links/LinkedDriver';
import { LinkPreview } from '@/components/links/LinkPreview';
import { Button } from '@/components/shared/Button';
import { Empty } from '@/components/shared/Empty';
import { Page, Scroll } from '@/components/shared/Page';
import { Remote } from '@/components/shared/Remote';
import { useSessionIfAny } from '@/context/session';
import { useStoredLink } from '@/hooks/links/useWaitingLink';
import { useAnswer } from '@/hooks/session/useAnswer';
import { keyIn } from '@/services/links/waiting';

function Unusable({ why }: { why: 'dead' | 'broken' }): ReactElement {
  const { t } = useTranslation();
  const action = useSessionIfAny() && { label: t('activity.toMap'), onPress: () => router.dismissTo('/activities') };
  return <Empty icon="link" title={t(`links.${why}`)} hint={t(`links.${why}Hint`)} action={action} />;
}

function ForVisitor({ linkKey: key }: { linkKey: string }): ReactElement {
  const { keep } = useStoredLink();
  const query = useAnswer('previewLink', { body: { key } });
  useEffect(() => void keep(`/link#key=${key}`), [key, keep]);
  return (
    <Remote query={query} missing={<Unusable why="dead" />}>
      {(preview) => (
        <Scroll>
          <LinkPreview preview={preview} />
        </Scroll>
      )}
    </Remote>
  );
}

/** Opening an activity's link lets this account see it, and joins nothing. */
function ForDriver({ linkKey: key }: { linkKey: string }): ReactElement {
  const query = useAnswer('openLink', { body: { key } }, { gcTime: 0 });
  return (
    <Remote query={query} missing={<Unusable why="dead" />}>
      {(opened) =>
        'activity' in opened ? (
          <Redirect href={`/activity/${opened.activity.id}`} />
        ) : (
          <Scroll>
            <LinkedDriver driver={opened.driver} linkKey={key} />
          </Scroll>
        )
      }
    </Remote>
  );
}

export default function LinkRoute(): ReactElement {
  const { t } = useTranslation();
  const key = keyIn(`#${useLocalSearchParams<{ '#'?: string }>()['#']}`);
  const signedIn = useSessionIfAny() !== undefined;
  const Content = signedIn ? ForDriver : ForVisitor;
  return (
    <Page
      title={t('links.title')}
      subtitle={signedIn ? undefined : t('common.appName')}
      back={signedIn}
      footer={!signedIn && <Button large label={t('links.signIn')} onPress={() => router.dismissTo('/auth/welcome')} />}
    >
      {key ? <Content linkKey={key} /> : <Unusable why="broken" />}
    </Page>
  );
}
