import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CategoryDisc } from '@/components/shared/CategoryDisc';
import { HEADER_GROWTH } from '@/components/shared/Header';
import { Icon } from '@/components/shared/Icon';
import { Tag } from '@/components/shared/Tag';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useChatActivity, type ChatActivity } from '@/hooks/chat/useChatActivity';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { useNow } from '@/hooks/useNow';

/** Under a group chat's title. It gives its room to the messages while the keyboard is up. */
export function ActivityStrip({ id, activity }: { id: string; activity: ChatActivity }): ReactElement | null {
  const { t } = useTranslation();
  const { when, place, tag } = useChatActivity(activity, useNow());
  if (useKeyboardOpen()) return null;
  const line = { tone: 'onHeader', numberOfLines: 1, maxFontSizeMultiplier: HEADER_GROWTH } as const;
  return (
    <Tappable
      role="link"
      aria-label={t('social.chat.openActivity', { facts: [when, place, tag?.label].filter(Boolean).join(', ') })}
      onPress={() => router.navigate(`/activity/${id}`)}
      className="min-h-12 flex-row items-center gap-2.5 rounded-[14px] bg-headerButton px-2.5 py-2 active:opacity-70"
    >
      <CategoryDisc category={activity.category} size={36} />
      <View className="flex-1">
        <Words kind="label" {...line}>
          {when}
        </Words>
        <Words kind="caption" {...line}>
          {place}
        </Words>
      </View>
      <View>{tag && <Tag {...tag} />}</View>
      <Icon name="chevron-forward" tone="onHeader" size={18} />
    </Tappable>
  );
}
