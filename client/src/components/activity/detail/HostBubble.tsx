import type { ActivityDetail } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Icon } from '@/components/shared/Icon';
import { Words } from '@/components/shared/Words';
import { useShortScreen } from '@/hooks/useShortScreen';

const BUBBLE = 'gap-0.5 rounded-2xl rounded-tl-md px-3.5 py-2.5';

export function HostBubble({ activity }: { activity: ActivityDetail }): ReactElement | null {
  const { t } = useTranslation();
  const size = useShortScreen() ? 48 : 56;
  const { host, hosting, audience, description, meetingNote } = activity;
  if (!host && audience !== 'ask' && !description) return null;
  const named = host && (hosting ? t('activity.youHost') : t('activity.hosts', { name: host.displayName }));
  return (
    <View className="flex-row gap-2.5">
      <Avatar person={host ?? { displayName: '', photoUrl: null }} size={size} />
      <View className="flex-1 gap-1.5">
        <View className={`grow justify-center bg-brandSoft ${BUBBLE}`}>
          <Words kind={description ? 'label' : 'strong'} tone="brand">
            {named ?? t(audience === 'ask' && !activity.joined ? 'activity.hostHidden' : 'activity.host')}
          </Words>
          {description !== '' && <Words selectable>{description}</Words>}
        </View>
        {Boolean(meetingNote) && (
          <View className={`bg-commonSoft ${BUBBLE}`}>
            <View className="flex-row items-center gap-1">
              <Icon name="lock-closed" tone="onCommonSoft" size={14} />
              <Words kind="label" tone="onCommonSoft" className="shrink">
                {t('activity.noteForGuests')}
              </Words>
            </View>
            <Words selectable>{meetingNote}</Words>
          </View>
        )}
      </View>
    </View>
  );
}
