import type { ActivityDetail } from '@tds/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, Pressable, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { RoundButton } from '@/components/shared/RoundButton';
import { Words } from '@/components/shared/Words';
import { useTabBarRoom } from '@/components/shell/TabPage';
import { useDraftPlace } from '@/hooks/useDraftPlace';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { usePublishing } from '@/hooks/usePublishing';
import { closeComposer, disclosed, mayDiscardDraft, setDraft } from '@/services/activity-draft';
import type { Draft } from '@/utils/activity-draft';
import { clockText, hourText } from '@/utils/activity-time';
import { Caution } from './Caution';
import { DraftFields } from './DraftFields';

function closeOnBack(): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    closeComposer();
    return true;
  });
  return () => back.remove();
}

async function discard(): Promise<void> {
  if (await mayDiscardDraft()) setDraft(null);
}

/** Publish and every warning sit above the scrolling fields, where neither the keyboard nor the tab bar covers them. */
export function ComposerForm({
  draft,
  onPublished,
}: {
  draft: Draft;
  onPublished(activity: ActivityDetail): void;
}): ReactElement {
  const { t } = useTranslation();
  const tabBarRoom = useTabBarRoom();
  const keyboardOpen = useKeyboardOpen();
  const [tall, setTall] = useState(false);
  const { label, exposure } = useDraftPlace(draft);
  const { publish, busy, errors, problem } = usePublishing(draft, onPublished);
  const { hosting: hostedBefore } = useStore(disclosed);
  const { editing, start } = draft;
  const name = t(editing ? 'activity.editActivity' : 'activity.newActivity');
  const when = 'clock' in start ? clockText(start.clock) : t(`activity.starts.${start.kind}`);
  useFocusEffect(useCallback(() => closeOnBack(), []));

  function resize(): void {
    Keyboard.dismiss();
    setTall(!tall);
  }

  return (
    <View
      role="dialog"
      aria-label={name}
      style={{ height: tall ? '100%' : '63%' }}
      className="absolute bottom-0 z-10 w-full max-w-phone self-center rounded-t-3xl border border-line bg-ground shadow-lg shadow-shade"
    >
      <View className="gap-2 border-b border-line px-4 py-3">
        <View className="flex-row items-center gap-2">
          <RoundButton icon="close" label={t('common.close')} onPress={closeComposer} />
          <Pressable
            role="button"
            aria-label={t(tall ? 'activity.collapse' : 'activity.expand')}
            onPress={resize}
            className="min-h-12 flex-1 flex-row items-center gap-1 active:opacity-70"
          >
            <View className="flex-1">
              <Words kind="heading" numberOfLines={1}>
                {draft.title.trim() || name}
              </Words>
              <Words kind="caption" tone="muted" numberOfLines={1}>
                {t(editing ? 'activity.notSaved' : 'activity.notPublished')}
              </Words>
            </View>
            <Icon name={tall ? 'chevron-down' : 'chevron-up'} tone="muted" />
          </Pressable>
          <Button label={t(editing ? 'common.save' : 'activity.publish')} busy={busy} onPress={publish} />
        </View>
        <View className="flex-row items-center gap-1.5">
          <Icon name="location" tone="brand" size={16} />
          <Words kind="label" numberOfLines={1} className="flex-1">
            {`${when} · ${draft.placeLabel || label}`}
          </Words>
        </View>
        {problem && <Caution kind="error" message={problem} />}
        {exposure && <Caution kind="warning" message={t(`activity.exposure.${exposure}`)} />}
        {draft.crossedZone && 'clock' in start && (
          <Caution kind="note" message={t('activity.zoneChanged', { time: hourText(start.clock) })} />
        )}
        {!hostedBefore && !editing && <Caution kind="note" message={t('activity.firstHosting')} />}
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" style={{ marginBottom: keyboardOpen ? 0 : tabBarRoom }}>
        <View pointerEvents={busy ? 'none' : 'auto'} className="gap-4 px-4 py-3">
          <DraftFields draft={draft} errors={errors} pinLabel={label} onTyping={() => setTall(true)} />
          <Button kind="danger" icon="trash-outline" label={t('activity.discard')} onPress={discard} />
        </View>
      </ScrollView>
    </View>
  );
}
