import type { NameCard } from '@tds/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '@/components/shared/Avatar';
import { RoundButton } from '@/components/shared/RoundButton';
import { useCover } from '@/components/shared/tap-guard';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useBackButton } from '@/hooks/useBackButton';
import { usePalette } from '@/hooks/usePalette';
import type { CallView } from '@/services/calls/view';
import { CallKeys } from './CallKeys';
import { CallStatus } from './CallStatus';
import { CallVideo } from './CallVideo';
import { DeviceHelp } from './DeviceHelp';
import { NewMessages } from './NewMessages';

export function CallScreen({ call, person }: { call: CallView; person: NameCard }): ReactElement {
  const { t } = useTranslation();
  const { calls } = useSession();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  // The call goes on behind the app, with a button that leads back to it.
  const hide = useCallback(() => calls.bringToFront(false), [calls]);
  useBackButton(hide);
  useCover();
  useEffect(() => Keyboard.dismiss(), []);
  const { phase, media, local, remote, cameraOn, theirs, lacking } = call;
  const picture = phase === 'talking' && theirs.cameraOn ? remote : undefined;
  const title = t(`calls.${media}`);
  return (
    <View role="dialog" aria-modal aria-label={title} className="absolute inset-0">
      <LinearGradient colors={[palette.headerFrom, palette.headerTo]} style={StyleSheet.absoluteFill} />
      <View
        className="w-full max-w-phone flex-1 gap-3 self-center px-4"
        style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + 24 }}
      >
        <View className="min-h-12 flex-row items-center">
          <View className="w-12">
            {phase !== 'ended' && (
              <RoundButton kind="header" icon="chevron-down" label={t('calls.hide')} onPress={hide} />
            )}
          </View>
          <Words
            kind={picture ? 'heading' : 'strong'}
            tone="onHeader"
            numberOfLines={1}
            className="mr-12 flex-1 text-center"
          >
            {picture ? person.displayName : title}
          </Words>
        </View>
        {picture && <CallStatus call={call} />}
        <View className="flex-1">
          {picture ? (
            <View className="flex-1 overflow-hidden rounded-2xl bg-scrim">
              <CallVideo stream={picture} />
            </View>
          ) : (
            <ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
              <View className="grow items-center justify-center gap-3">
                {!lacking && (
                  <View className="mb-2 rounded-full bg-headerButton p-3">
                    <Avatar person={person} size={136} />
                  </View>
                )}
                <Words kind="title" tone="onHeader" className="text-center">
                  {person.displayName}
                </Words>
                <CallStatus call={call} />
              </View>
            </ScrollView>
          )}
          {local && cameraOn && (
            <View className="absolute right-2 top-2 h-[112px] w-[84px] overflow-hidden rounded-xl border-2 border-onHeader bg-scrim">
              <CallVideo stream={local} own />
            </View>
          )}
        </View>
        <NewMessages />
        {lacking && <DeviceHelp lacking={lacking} />}
        <View className="flex-row pt-3">
          <CallKeys call={call} person={person} />
        </View>
      </View>
    </View>
  );
}
