import type { ActivityDetail } from '@tds/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '@/components/shared/Button';
import { FormScroll } from '@/components/shared/FormScroll';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Rise } from '@/components/shared/Rise';
import { RoundButton } from '@/components/shared/RoundButton';
import { useCover } from '@/components/shared/tap-guard';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { PHONE_WIDTH } from '@/constants/theme';
import { useSession } from '@/context/session';
import { takeBackButton } from '@/hooks/useBackButton';
import { useDraftPlace } from '@/hooks/activities/useDraftPlace';
import { useDraftStanding, usePublishing } from '@/hooks/activities/usePublishing';
import { conflictText } from '@/utils/activity-conflict';
import { clockText, hourText } from '@/utils/time-format';
import type { Draft } from '@/utils/draft-shape';
import { Caution } from './Caution';
import { DraftFields } from './DraftFields';

const DOCKED = {
  position: 'absolute',
  bottom: 0,
  zIndex: 10,
  width: '100%',
  maxWidth: PHONE_WIDTH,
  alignSelf: 'center',
} as const;

function Brief({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} tone="brand" size={16} />
      <Words kind="label" numberOfLines={1} className="shrink">
        {text}
      </Words>
    </View>
  );
}

/** Publish and every warning sit above the scrolling fields, where the keyboard cannot cover them. */
export function ComposerForm({
  draft,
  onPublished,
  panel,
  onHeight,
}: {
  draft: Draft;
  onPublished(activity: ActivityDetail): void;
  panel?: boolean;
  onHeight?(height: number): void;
}): ReactElement {
  const { t } = useTranslation();
  const { composer } = useSession();
  const { bottom } = useSafeAreaInsets();
  const [tall, setTall] = useState(false);
  const { label, exposure } = useDraftPlace(draft);
  const { publish, busy, errors, problem } = usePublishing(draft, onPublished);
  const { hosting: hostedBefore } = useStore(composer.disclosed);
  const standing = useDraftStanding(draft);
  const { editing, start } = draft;
  const name = t(editing ? 'activity.editActivity' : 'activity.newActivity');
  const when = 'clock' in start ? clockText(start.clock) : t(`activity.starts.${start.kind}`);
  useCover();
  useFocusEffect(useCallback(() => takeBackButton(composer.close), [composer]));

  function resize(): void {
    Keyboard.dismiss();
    setTall(!tall);
  }

  return (
    <Rise style={{ ...DOCKED, height: tall || panel ? '100%' : '68%' }}>
      <View
        role="dialog"
        onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}
        aria-label={name}
        className={`flex-1 border border-b-0 border-line bg-ground shadow-lg shadow-shade ${tall ? '' : 'rounded-t-3xl'}`}
      >
        <View className="gap-2 border-b border-line px-4 pb-2 pt-3">
          <View className="flex-row items-center gap-2">
            <RoundButton icon="close" label={t('common.close')} onPress={composer.close} />
            <Tappable
              role="button"
              aria-label={t(tall ? 'activity.collapse' : 'activity.expand')}
              onPress={resize}
              className="min-h-12 flex-1 flex-row items-center gap-1 active:opacity-70"
            >
              <View className="flex-1">
                <Words kind="name" role="heading" numberOfLines={1}>
                  {draft.title.trim() || name}
                </Words>
                <Words kind="caption" tone="muted" numberOfLines={1}>
                  {standing}
                </Words>
              </View>
              <Icon name={tall ? 'chevron-down' : 'chevron-up'} tone="muted" />
            </Tappable>
            <Button label={t(editing ? 'common.save' : 'activity.publish')} busy={busy} onPress={publish} />
          </View>
          <View className="flex-row flex-wrap gap-x-3 gap-y-0.5">
            <Brief icon="time" text={when} />
            <Brief icon="location" text={draft.placeLabel || label} />
          </View>
          {problem && <Caution kind="error" message={problem} />}
          {editing && draft.overtaken && <Caution kind="warning" message={conflictText(draft.overtaken, editing)} />}
          {exposure && <Caution kind="warning" message={t(`activity.exposure.${exposure}`)} />}
          {draft.crossedZone && 'clock' in start && (
            <Caution kind="note" message={t('activity.zoneChanged', { time: hourText(start.clock) })} />
          )}
        </View>
        <FormScroll>
          <View pointerEvents={busy ? 'none' : 'auto'} className="gap-4 px-4 py-3" style={{ marginBottom: bottom }}>
            {!hostedBefore && !editing && <Caution kind="note" message={t('activity.firstHosting')} />}
            <DraftFields draft={draft} errors={errors} pinLabel={label} onCrowded={() => setTall(true)} />
            <Button kind="danger" icon="trash-outline" label={t('activity.discard')} onPress={composer.discard} />
          </View>
        </FormScroll>
      </View>
    </Rise>
  );
}
