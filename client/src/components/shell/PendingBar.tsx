import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Announce } from '@/components/shared/Announce';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { useSession } from '@/context/session';
import { nameOf } from '@/services/intents/telling';

/** A bar under every screen, for a change that has had no answer, or that failed after the driver had moved on. */
export function PendingBar({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { intents, feedback } = useSession();
  const { pending } = useStore(intents.state);
  const refusal = useStore(feedback.shown, ({ refusals }) => refusals?.[0]);
  const [first, ...others] = pending.filter((intent) => intent.phase !== 'sending' && nameOf(intent));
  const unanswered =
    first &&
    t(first.phase === 'waiting' ? 'intents.waitingFor' : 'intents.checkingOn', { what: nameOf(first)! }) +
      (others.length > 0 ? t('intents.more', { count: others.length }) : '');
  const line = refusal?.message ?? unanswered;
  return (
    <>
      <SafeAreaInsetsContext.Provider value={line ? { ...insets, bottom: 0 } : insets}>
        <View className="flex-1">{children}</View>
      </SafeAreaInsetsContext.Provider>
      {line && (
        <View
          role="status"
          className={`flex-row items-center justify-center gap-2 px-4 pt-2 ${refusal ? 'bg-dangerSoft' : 'bg-warnSoft'}`}
          style={{ paddingBottom: insets.bottom + 8 }}
        >
          <Icon name={refusal ? 'alert-circle' : 'cloud-offline-outline'} size={18} />
          <Announce kind="label" numberOfLines={refusal ? 4 : 2} maxFontSizeMultiplier={1.3} className="shrink">
            {line}
          </Announce>
          {refusal && (
            <Button
              kind="plain"
              label={t('intents.understood')}
              onPress={() => feedback.noteRefusal(refusal.subject)}
            />
          )}
        </View>
      )}
    </>
  );
}
