import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Words } from '@/components/shared/Words';
import { useCall } from '@/hooks/useCall';
import { calls } from '@/services/call';
import { CallScreen } from './CallScreen';

/** Lies over every screen and sheet, so that a call leaves a half-written activity or message as it was. */
export function CallLayer({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const call = useCall();
  const { person, inFront } = call;
  const outOfReach = Platform.OS === 'web' ? { inert: inFront } : {};
  return (
    <View className="flex-1">
      <View className="flex-1" collapsable={false} aria-hidden={inFront} {...outOfReach}>
        {children}
      </View>
      {person && inFront && <CallScreen call={call} person={person} />}
      {person && !inFront && (
        <Pressable
          role="button"
          aria-label={t('calls.ongoing')}
          onPress={() => calls.bringToFront(true)}
          className="absolute left-0 top-1/2 min-h-12 flex-row items-center gap-2 rounded-r-full bg-common pl-3 pr-4 shadow-md shadow-shade active:opacity-70"
        >
          <Icon name="call" tone="onAccent" size={20} />
          <Words kind="label" tone="onAccent">
            {t('calls.ongoing')}
          </Words>
        </Pressable>
      )}
    </View>
  );
}
