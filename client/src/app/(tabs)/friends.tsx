import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FriendSections } from '@/components/friends/FriendSections';
import { Remote } from '@/components/shared/Remote';
import { TabPage } from '@/components/shell/TabPage';
import { useFriendLists } from '@/hooks/friends/useFriendLists';

export default function FriendsRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useFriendLists();
  return (
    <TabPage title={t('common.tabs.friends')} subtitle={t('social.friends.subtitle')}>
      <Remote query={query}>{(lists) => <FriendSections {...lists} />}</Remote>
    </TabPage>
  );
}
