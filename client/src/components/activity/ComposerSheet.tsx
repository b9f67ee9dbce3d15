import type { ActivityDetail } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ShareSheet } from '@/components/links/ShareSheet';
import { Button } from '@/components/shared/Button';
import { CategoryDisc } from '@/components/shared/CategoryDisc';
import { Words } from '@/components/shared/Words';
import { useTabBarRoom } from '@/components/shell/TabPage';
import { useComposer } from '@/hooks/activities/useComposer';
import { useDraftStanding } from '@/hooks/activities/usePublishing';
import { useWatched } from '@/hooks/intents/useIntent';
import { vibrate } from '@/services/haptics';
import type { Draft } from '@/utils/draft-shape';
import { ComposerForm, type ComposerProps } from './composer/ComposerForm';

function WaitingDraft({ draft, onOpen }: { draft: Draft; onOpen(): void }): ReactElement {
  const { t } = useTranslation();
  const bottom = useTabBarRoom();
  return (
    <View pointerEvents="box-none" className="absolute w-full max-w-phone self-center px-3" style={{ bottom }}>
      <View className="flex-row items-center gap-3 rounded-2xl border border-line bg-surface py-1.5 pl-3 pr-1.5 shadow-md shadow-shade">
        <CategoryDisc category={draft.category ?? 'other'} size={40} />
        <View className="flex-1">
          <Words kind="name" numberOfLines={1}>
            {draft.title.trim() || t('activity.newActivity')}
          </Words>
          <Words kind="caption" tone="muted">
            {useDraftStanding(draft)}
          </Words>
        </View>
        <Button kind="soft" className="max-w-[45%]" label={t('activity.resume')} onPress={onOpen} />
      </View>
    </View>
  );
}

/** The form over the lower part of the map or, while a draft waits, a bar that opens it again. */
export function ComposerSheet({ onPublished, ...layout }: ComposerProps): ReactElement | null {
  const { open, draft, show, sheet } = useComposer();
  const watched = useWatched();
  const [fresh, setFresh] = useState<ActivityDetail>();

  function published(activity: ActivityDetail): void {
    // An answer may come late, when the driver is busy with something else.
    if (!watched() || sheet.getState().open) return;
    vibrate('success');
    if (!draft?.editing) setFresh(activity);
    onPublished(activity);
  }

  if (fresh) return <ShareSheet activity={fresh} onClose={() => setFresh(undefined)} />;
  if (!draft) return null;
  if (open) return <ComposerForm key={draft.clientId} draft={draft} onPublished={published} {...layout} />;
  return <WaitingDraft draft={draft} onOpen={() => show(draft)} />;
}
