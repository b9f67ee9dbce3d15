import type { ActivityDetail } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Announce } from '@/components/shared/Announce';
import { Banner } from '@/components/shared/Banner';
import { Icon } from '@/components/shared/Icon';
import { Words } from '@/components/shared/Words';
import { useUnits } from '@/hooks/accounts/useUnits';
import { useUnseenChanges } from '@/hooks/notices/useUnseenChanges';
import { changeText } from '@/utils/notice-changes';

/** A cancellation, or else what the host has changed since this guest or asker last looked. */
export function News({ activity, open }: { activity: ActivityDetail; open: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const changes = useUnseenChanges(activity.id);
  const { state, cancelReason: reason, joined, asked, timeZone } = activity;
  if (state === 'cancelled')
    return <Banner message={reason ? t('activity.calledOffFor', { reason }) : t('activity.calledOff')} />;
  if (!open || !(joined || asked) || changes.length === 0) return null;
  return (
    <View role="status" className="flex-row gap-2.5 rounded-2xl border border-live bg-warnSoft p-3">
      <Icon name="megaphone" />
      <View className="flex-1 gap-1">
        <Words kind="label">{t('activity.changedSince')}</Words>
        {changes.map((change) => (
          <Announce key={change.field} kind="strong">
            {changeText(change, timeZone, units)}
          </Announce>
        ))}
      </View>
    </View>
  );
}
