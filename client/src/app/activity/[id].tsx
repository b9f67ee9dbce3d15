import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityFacts } from '@/components/activity/ActivityFacts';
import { HostTools } from '@/components/activity/HostTools';
import { JoinActions } from '@/components/activity/JoinActions';
import { Participants } from '@/components/activity/Participants';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { Empty } from '@/components/shared/Empty';
import { Page, Scroll } from '@/components/shared/Page';
import { Remote } from '@/components/shared/Remote';
import { RoundButton } from '@/components/shared/RoundButton';
import { useActivity } from '@/hooks/activities/useActivity';
import { useNow } from '@/hooks/useNow';
import { isOpenAt } from '@/utils/activity-state';

export default function ActivityRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useActivity(id);
  const now = useNow();
  const [reporting, setReporting] = useState(false);
  const shown = query.error?.status === 404 ? undefined : query.data;
  const open = shown !== undefined && isOpenAt(shown, now);
  const toMap = { label: t('activity.toMap'), onPress: () => router.dismissTo('/activities') };
  return (
    <Page
      title={t('activity.detail')}
      actions={
        shown &&
        !shown.hosting && (
          <RoundButton
            kind="header"
            icon="flag-outline"
            label={t('activity.report')}
            onPress={() => setReporting(true)}
          />
        )
      }
      footer={shown && <JoinActions activity={shown} open={open} />}
    >
      <Remote
        query={query}
        missing={
          <Empty
            icon="calendar-clear-outline"
            title={t('activity.missing')}
            hint={t('activity.missingHint')}
            action={toMap}
          />
        }
      >
        {(activity) => (
          <Scroll>
            <ActivityFacts activity={activity} open={open} />
            <Participants activity={activity} open={open} />
            {activity.hosting && <HostTools activity={activity} open={open} />}
          </Scroll>
        )}
      </Remote>
      {reporting && <ReportSheet targetType="activity" targetId={id} onClose={() => setReporting(false)} />}
    </Page>
  );
}
