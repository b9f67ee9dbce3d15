import type { ActivityDetail } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { useAnswer } from '@/hooks/session/useAnswer';
import { placeTimeText, startOf } from '@/utils/activity-time';
import { InviteFriends } from './InviteFriends';
import { LinkOffer } from './LinkOffer';

export function ShareSheet({ activity, onClose }: { activity: ActivityDetail; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { id, title, hosting } = activity;
  const [inviting, setInviting] = useState(false);
  const link = useAnswer('shareActivity', { params: { id } }, { gcTime: 0 });
  // A message may be passed on, so like the link's preview it tells what and when, and not where.
  const text = t('links.activityText', { title, time: placeTimeText(startOf(activity)) });
  return (
    <Sheet title={t(inviting ? 'links.invite' : 'links.bring')} onClose={onClose}>
      {inviting ? (
        <InviteFriends activity={activity} onBack={() => setInviting(false)} onSent={onClose} />
      ) : (
        <LinkOffer link={link} text={text} hint={t('links.activityHint')} revokes={hosting ? { id } : undefined}>
          <Button kind="soft" icon="person-add" label={t('links.invite')} onPress={() => setInviting(true)} />
        </LinkOffer>
      )}
    </Sheet>
  );
}
