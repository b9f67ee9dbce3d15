import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Detail } from '@/components/activity/detail/Detail';
import { Empty } from '@/components/shared/Empty';
import { Page } from '@/components/shared/Page';
import { Remote } from '@/components/shared/Remote';
import { useActivity } from '@/hooks/activities/useActivity';

export default function ActivityRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useActivity(id);
  if (query.data && query.error?.status !== 404) return <Detail key={id} activity={query.data} query={query} />;

  const toMap = { label: t('activity.toMap'), onPress: () => router.dismissTo('/activities') };
  const missing = (
    <Empty drawing="map" icon="help" title={t('activity.missing')} hint={t('activity.missingHint')} action={toMap} />
  );
  return (
    <Page title={t('activity.detail')}>
      <Remote query={query} missing={missing}>
        {() => null}
      </Remote>
    </Page>
  );
}
