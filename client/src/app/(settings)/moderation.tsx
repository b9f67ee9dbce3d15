import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportCard } from '@/components/safety/ReportCard';
import { SuspendedDriver } from '@/components/safety/RestrictedDriver';
import { Empty } from '@/components/shared/Empty';
import { Page, Scroll } from '@/components/shared/Page';
import { Remote } from '@/components/shared/Remote';
import { RoundButton } from '@/components/shared/RoundButton';
import { Words } from '@/components/shared/Words';
import { useMe } from '@/hooks/accounts/useMe';
import { useModerationQueue } from '@/hooks/safety/useModeration';

function Queue(): ReactElement {
  const { t } = useTranslation();
  const queue = useModerationQueue();
  const refresh = (
    <RoundButton kind="header" icon="refresh" label={t('safety.moderation.refresh')} onPress={queue.refetch} />
  );
  return (
    <Page title={t('safety.moderation.title')} actions={refresh}>
      <Remote query={queue}>
        {({ reports, suspended }) => (
          <Scroll>
            {reports.length === 0 && (
              <Empty
                icon="shield-checkmark-outline"
                title={t('safety.moderation.none')}
                hint={t('safety.moderation.noneHint')}
              />
            )}
            {reports.map((report) => (
              <ReportCard key={report.id} report={report} />
            ))}
            {suspended.length > 0 && <Words kind="heading">{t('safety.moderation.suspended')}</Words>}
            {suspended.map((driver) => (
              <SuspendedDriver key={driver.id} driver={driver} />
            ))}
          </Scroll>
        )}
      </Remote>
    </Page>
  );
}

export default function ModerationRoute(): ReactElement {
  return useMe().role === 'moderator' ? <Queue /> : <Redirect href="/" />;
}
