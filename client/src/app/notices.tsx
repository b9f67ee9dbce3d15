import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeCard } from '@/components/notices/NoticeCard';
import { Empty } from '@/components/shared/Empty';
import { Page, Scroll } from '@/components/shared/Page';
import { Remote } from '@/components/shared/Remote';
import { useNotices } from '@/hooks/notices/useNotices';

export default function NoticesRoute(): ReactElement {
  const { t } = useTranslation();
  const { query, fresh } = useNotices();
  return (
    <Page title={t('common.notices')}>
      <Remote query={query}>
        {(notices) => (
          <Scroll>
            {notices.length === 0 && (
              <Empty icon="notifications" title={t('notices.empty')} hint={t('notices.emptyHint')} />
            )}
            {notices.map((notice) => (
              <NoticeCard key={notice.id} notice={notice} fresh={!notice.read || fresh.includes(notice.id)} />
            ))}
          </Scroll>
        )}
      </Remote>
    </Page>
  );
}
