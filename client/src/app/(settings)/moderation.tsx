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
import { ShowMore } from '@/components/shell/ShowMore';
import { useMe } from '@/hooks/accounts/useMe';
import { useReplica } from '@/hooks/replica/useHeld';
import { useModerationQueue } from '@/hooks/safety/useModeration';

function Queue(): ReactElement {
  const { t } = useTranslation();
  const queue = useModerationQueue();
  const count = useReplica(({ openReports }) => openReports);
  const refresh = (
    <RoundButton kind="header" icon="refresh" label={t('safety.moderation.refresh')} onPress={queue.refetch} />
  );
  return (
    <Page
      title={t('safety.moderation.title')}
      subtitle={count > 0 ? t('safety.moderation.waiting', { count }) : undefined}
      actions={refresh}
    >
      <Remote query={queue}>
        {({ cases, suspended }) => (
          <Scroll>
            {cases.length === 0 && !queue.more.load && (
              <Empty drawing="quiet" title={t('safety.moderation.none')} hint={t('safety.moderation.noneHint')} />
            )}
            {cases.map((one) => (
              <ReportCard
                key={one.first.id}
                reported={one}
                onRule={(verdict) => queue.rule(one, verdict)}
                onClose={() => queue.close(one)}
              />
            ))}
            <ShowMore {...queue.more} />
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
