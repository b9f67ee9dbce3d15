import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Detail } from '@/components/activity/detail/Detail';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { Empty } from '@/components/shared/Empty';
import { Page } from '@/components/shared/Page';
import { Remote } from '@/components/shared/Remote';
import { useActivity } from '@/hooks/activities/useActivity';

export default function ActivityRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useActivity(id);
  const [reporting, setReporting] = useState(false);
  const toMap = { label: t('activity.toMap'), onPress: () => router.dismissTo('/activities') };
  const missing = (
    <Empty drawing="map" icon="help" title={t('activity.missing')} hint={t('activity.missingHint')} action={toMap} />
  );
  return (
    <>
      {query.data && query.error?.status !== 404 ? (
        <Detail key={id} activity={query.data} query={query} onReport={() => setReporting(true)} />
      ) : (
        <Page title={t('activity.detail')}>
          <Remote query={query} missing={missing}>
            {() => null}
          </Remote>
        </Page>
      )}
      {/* A half-written report outlives the activity's going. */}
      {reporting && <ReportSheet targetType="activity" targetId={id} onClose={() => setReporting(false)} />}
    </>
  );
}
