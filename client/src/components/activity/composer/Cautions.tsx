import { narrowsAudience } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftPlace } from '@/hooks/activities/useDraftPlace';
import { useNow } from '@/hooks/useNow';
import { conflictText } from '@/utils/activity-conflict';
import { setsStart } from '@/utils/activity-draft';
import type { Draft } from '@/utils/draft-shape';
import { hourText } from '@/utils/time-format';
import { Caution } from './Caution';

/** What a host should know before they publish. */
export function Cautions({ draft, exposure }: { draft: Draft; exposure: DraftPlace['exposure'] }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { editing, overtaken, start, clearedLabel } = draft;
  return (
    <>
      {editing && overtaken && <Caution kind="warning" message={conflictText(overtaken, editing)} />}
      {exposure && <Caution kind="warning" message={t(`activity.exposure.${exposure}`)} />}
      {editing && narrowsAudience(editing.audience, draft.audience) && (
        <Caution kind="warning" message={t('activity.narrowing')} />
      )}
      {clearedLabel && <Caution kind="note" message={t('activity.labelCleared', { label: clearedLabel })} />}
      {draft.crossedZone && 'clock' in start && setsStart(draft, now) && (
        <Caution kind="note" message={t('activity.zoneChanged', { time: hourText(start.clock) })} />
      )}
      {draft.fromActivityId && <Caution kind="note" message={t('activity.invitesGuests')} />}
    </>
  );
}
