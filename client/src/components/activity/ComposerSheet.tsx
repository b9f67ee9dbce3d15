import type { ActivityDetail } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Words } from '@/components/shared/Words';
import { useTabBarRoom } from '@/components/shell/TabPage';
import { useComposer } from '@/hooks/activities/useComposer';
import { useDraftStanding } from '@/hooks/activities/usePublishing';
import type { Draft } from '@/utils/draft-shape';
import { ComposerForm } from './ComposerForm';

function Standing({ draft }: { draft: Draft }): ReactElement {
  return <Words kind="caption">{useDraftStanding(draft)}</Words>;
}

export interface ComposerProps {
  onPublished(activity: ActivityDetail): void;
  /** Fills its parent, which lies beside the map. */
  panel?: boolean;
  /** Tells how much of the map the open form covers. */
  onHeight?(height: number): void;
}

/** The form over the lower part of the map or, while a draft waits, a bar that opens it again. */
export function ComposerSheet(props: ComposerProps): ReactElement | null {
  const { t } = useTranslation();
  const bottom = useTabBarRoom();
  const { open, draft, show } = useComposer();
  if (!draft) return null;
  if (open) return <ComposerForm key={draft.clientId} draft={draft} {...props} />;
  return (
    <View pointerEvents="box-none" className="absolute w-full max-w-phone self-center px-3" style={{ bottom }}>
      <View className="flex-row items-center gap-2 rounded-2xl border border-line bg-warnSoft py-2 pl-4 pr-2 shadow-md shadow-shade">
        <View className="flex-1">
          <Words kind="strong" numberOfLines={1}>
            {draft.title.trim() || t('activity.newActivity')}
          </Words>
          <Standing draft={draft} />
        </View>
        <Button kind="soft" label={t('activity.resume')} onPress={() => show(draft)} />
      </View>
    </View>
  );
}
