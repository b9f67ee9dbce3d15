import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useCall } from '@/hooks/calls/useCall';
import { CallScreen } from './CallScreen';

/** Lies over every screen and sheet, so that a call leaves a half-written activity or message as it was. */
export function CallLayer({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { calls } = useSession();
  const call = useCall();
  const { person, inFront } = call;
  const insets = useSafeAreaInsets();
  const behind = person && !inFront;
  const outOfReach = Platform.OS === 'web' ? { inert: inFront } : {};
  return (
    <View className="flex-1">
      <View className="flex-1" collapsable={false} aria-hidden={inFront} {...outOfReach}>
        {/* The bar under the app takes over the room for the home bar. */}
        <SafeAreaInsetsContext.Provider value={behind ? { ...insets, bottom: 0 } : insets}>
          {children}
        </SafeAreaInsetsContext.Provider>
      </View>
      {person && inFront && <CallScreen call={call} person={person} />}
      {behind && (
        <Tappable
          role="button"
          aria-label={t('calls.ongoing')}
          onPress={() => calls.bringToFront(true)}
          className="flex-row items-center justify-center gap-2 bg-common pt-3.5 active:opacity-70"
          style={{ paddingBottom: insets.bottom + 14 }}
        >
          <Icon name="call" tone="onAccent" size={20} />
          <Words kind="label" tone="onAccent">
            {t('calls.ongoing')}
          </Words>
        </Tappable>
      )}
    </View>
  );
}
