import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationRows } from '@/components/chat/ConversationRows';
import { Remote } from '@/components/shared/Remote';
import { TabPage } from '@/components/shell/TabPage';
import { useConversations } from '@/hooks/chat/useConversations';

export default function ChatsRoute(): ReactElement {
  const { t } = useTranslation();
  const query = useConversations();
  return (
    <TabPage title={t('common.tabs.chats')} subtitle={t('social.chat.subtitle')}>
      <Remote query={query}>
        {(conversations) => <ConversationRows conversations={conversations} more={query.more} />}
      </Remote>
    </TabPage>
  );
}
