import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnActivities } from '@/components/activity/OwnActivities';
import { Page } from '@/components/shared/Page';
import { Remote } from '@/components/shared/Remote';
import { useMyActivities } from '@/hooks/activities/useActivity';

export default function MyActivitiesRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useMyActivities();
  return (
    <Page title={t('activity.mine')}>
      <Remote query={query}>{(activities) => <OwnActivities activities={activities} more={query.more} />}</Remote>
    </Page>
  );
}
