import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeRow } from '@/components/notices/NoticeRow';
import { Empty } from '@/components/shared/Empty';
import { Page, Scroll } from '@/components/shared/Page';
import { Remote } from '@/components/shared/Remote';
import { openScreen } from '@/hooks/notices/open-screen';
import { useNotices } from '@/hooks/notices/useNotices';
import { useNow } from '@/hooks/useNow';

export default function NoticesRoute(): ReactElement {
  const { t } = useTranslation();
  const { query, fresh } = useNotices();
  const now = useNow();
  const toMap = { label: t('activity.toMap'), onPress: () => openScreen('/activities') };
  return (
    <Page title={t('common.notices')}>
      <Remote query={query}>
        {(notices) => (
          <Scroll>
            {notices.length === 0 && (
              <Empty drawing="quiet" action={toMap} title={t('notices.empty')} hint={t('notices.emptyHint')} />
            )}
            {notices.map((notice) => (
              <NoticeRow key={notice.id} now={now} notice={notice} fresh={!notice.read || fresh.includes(notice.id)} />
            ))}
          </Scroll>
        )}
      </Remote>
    </Page>
  );
}
