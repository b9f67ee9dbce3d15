import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCall } from '@/hooks/calls/useCall';
import { CallBar } from './CallBar';
import { CallScreen } from './CallScreen';

/** Lies over every screen and sheet, so that a call leaves a half-written activity or message as it was. */
export function CallLayer({ children }: { children: ReactNode }): ReactElement {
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
      {behind && <CallBar call={call} person={person} />}
    </View>
  );
}
