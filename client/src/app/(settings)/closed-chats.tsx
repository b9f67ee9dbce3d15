import { CLOSED_CHAT_DAYS } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportForm } from '@/components/safety/ReportForm';
import { Card } from '@/components/shared/Card';
import { Empty } from '@/components/shared/Empty';
import { Page, Scroll } from '@/components/shared/Page';
import { Remote } from '@/components/shared/Remote';
import { SettingRow } from '@/components/shared/SettingRow';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useAnswer } from '@/hooks/session/useAnswer';
import { dayText, hourText, phoneClock } from '@/utils/time-format';

export default function ClosedChatsRoute(): ReactElement {
  const { t } = useTranslation();
  const { intents } = useSession();
  const query = useAnswer('closedChats', {});
  const [chosen, setChosen] = useState<string>();
  const days = CLOSED_CHAT_DAYS;

  function send(id: string, reason: string, alsoBlock: boolean): void {
    void intents.ask('reportClosedChat', { id, reason });
    if (alsoBlock) void intents.ask('blockClosedChat', { id });
  }

  return (
    <Page title={t('safety.closed.title')}>
      <Remote query={query}>
        {({ chats }) => (
          <Scroll>
            {chats.length === 0 ? (
              <Empty
                drawing="map"
                icon="shield-checkmark"
                title={t('safety.closed.none')}
                hint={t('safety.closed.noneHint', { days })}
              />
            ) : (
              <>
                <Words tone="muted">{t('safety.closed.intro', { days })}</Words>
                <Card>
                  {chats.map(({ id, closedAt }) => (
                    <SettingRow
                      key={id}
                      icon="chatbubble-ellipses"
                      title={t('safety.closed.on', { day: dayText(phoneClock(closedAt)) })}
                      detail={hourText(phoneClock(closedAt))}
                      onPress={() => setChosen(id)}
                    />
                  ))}
                </Card>
              </>
            )}
          </Scroll>
        )}
      </Remote>
      {chosen && (
        <ReportForm
          title={t('safety.closed.report')}
          note={t('safety.closed.evidence')}
          blockLabel={t('safety.closed.alsoBlock')}
          onSend={(reason, alsoBlock) => send(chosen, reason, alsoBlock)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </Page>
  );
}
