import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/shared/Badge';
import { Gradient } from '@/components/shared/Gradient';
import { Icon } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { usePalette } from '@/hooks/usePalette';
import { useUnreadCounts } from '@/hooks/notices/useUnreadCounts';

const TABS = [
  { name: 'index', icon: 'compass' },
  { name: 'activities', icon: 'map' },
  { name: 'chats', icon: 'chatbubble' },
  { name: 'friends', icon: 'people' },
] as const;

export function FloatingTabs({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const unread = useUnreadCounts();
  const composing = useStore(useSession().composer.sheet).open;
  const current = state.routes[state.index]?.name;
  // The form needs the room, and has its own way out.
  if (composing && current === 'activities') return null;
  const counts = { index: 0, activities: 0, chats: unread.messages, friends: unread.requests };
  return (
    <View
      pointerEvents="box-none"
      className="absolute w-full max-w-phone self-center px-3"
      style={{ bottom: insets.bottom + 8 }}
    >
      <View role="tablist" className="rounded-full border border-line bg-surface shadow-lg shadow-shade">
        <Gradient colours={[palette.tabFrom, palette.tabTo]} direction="across" className="flex-row rounded-full px-1">
          {TABS.map(({ name, icon }) => {
            const active = name === current;
            const tone = active ? 'brand' : 'muted';
            const [label, count] = [t(`common.tabs.${name}`), counts[name]];
            return (
              <Tappable
                key={name}
                role="tab"
                repeatable
                aria-selected={active}
                aria-label={count ? t('common.unread', { label, count }) : label}
                onPress={() => navigation.navigate(name)}
                className="flex-1 items-center py-[7px] active:opacity-70"
              >
                <View
                  className={`h-9 w-[52px] items-center justify-center rounded-full ${active ? 'bg-brandSoft' : ''}`}
                >
                  <Icon name={active ? icon : `${icon}-outline`} tone={tone} size={24} />
                  <Badge count={count} className="absolute -right-0.5 -top-0.5" />
                </View>
                <Words kind={active ? 'label' : 'caption'} tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                  {label}
                </Words>
              </Tappable>
            );
          })}
        </Gradient>
      </View>
    </View>
  );
}
