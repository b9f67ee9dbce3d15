import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Announce } from '@/components/shared/Announce';
import { Icon } from '@/components/shared/Icon';
import { useSession } from '@/context/session';
import { nameOf } from '@/services/intents/telling';

/** A bar under every screen, for as long as a change has had no answer. */
export function PendingBar({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { pending } = useStore(useSession().intents.state);
  const [first, ...others] = pending.filter((intent) => intent.phase !== 'sending' && nameOf(intent));
  return (
    <>
      <SafeAreaInsetsContext.Provider value={first ? { ...insets, bottom: 0 } : insets}>
        <View className="flex-1">{children}</View>
      </SafeAreaInsetsContext.Provider>
      {first && (
        <View
          role="status"
          className="flex-row items-center justify-center gap-2 bg-warnSoft px-4 pt-2"
          style={{ paddingBottom: insets.bottom + 8 }}
        >
          <Icon name="cloud-offline-outline" size={18} />
          <Announce kind="label" numberOfLines={2} maxFontSizeMultiplier={1.3} className="shrink">
            {t(first.phase === 'waiting' ? 'intents.waitingFor' : 'intents.checkingOn', { what: nameOf(first)! }) +
              (others.length > 0 ? t('intents.more', { count: others.length }) : '')}
          </Announce>
        </View>
      )}
    </>
  );
}
