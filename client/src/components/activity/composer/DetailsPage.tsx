import { DESCRIPTION_LENGTH, MEETING_NOTE_LENGTH, PLACE_LABEL_LENGTH } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Field } from '@/components/shared/Field';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useUnits } from '@/hooks/accounts/useUnits';
import type { DraftErrors } from '@/utils/activity-draft';
import { withLabel } from '@/utils/draft-place';
import type { Draft } from '@/utils/draft-shape';
import { DurationFields } from './DurationFields';

export const DETAIL_FIELDS = ['description', 'meetingNote', 'placeLabel', 'durationMin', 'cap'] as const;
type DetailField = (typeof DETAIL_FIELDS)[number];

interface Props {
  draft: Draft;
  errors: DraftErrors;
  pinLabel: string;
  /** Gets the focus, which brings it and its error into sight. */
  wrong?: DetailField;
}

export function DetailsPage({ draft, errors, pinLabel, wrong }: Props): ReactElement {
  const { t } = useTranslation();
  const { composer } = useSession();
  const units = useUnits();
  const checked = (field: DetailField): { error?: string; autoFocus: boolean } => ({
    error: errors[field],
    autoFocus: field === wrong,
  });
  return (
    <View className="gap-4">
      <Field
        {...checked('description')}
        label={t('activity.description')}
        multiline
        placeholder={t('activity.descriptionHint')}
        value={draft.description}
        max={DESCRIPTION_LENGTH.max}
        onChangeText={(description) => composer.change({ description })}
      />
      <Field
        {...checked('meetingNote')}
        label={t('activity.meetingNote')}
        multiline
        placeholder={t('activity.meetingNoteHint')}
        value={draft.meetingNote}
        max={MEETING_NOTE_LENGTH.max}
        onChangeText={(meetingNote) => composer.change({ meetingNote })}
      />
      <View className="gap-1">
        <Field
          {...checked('placeLabel')}
          label={t('activity.place')}
          placeholder={units.place(pinLabel)}
          value={draft.placeLabel ?? ''}
          max={PLACE_LABEL_LENGTH.max}
          onChangeText={(typed) => composer.change(withLabel(draft, typed || null))}
        />
        <Words kind="caption" tone="muted">
          {t('activity.placeHint')}
        </Words>
      </View>
      <DurationFields {...checked('durationMin')} duration={draft.duration} />
      <Field
        {...checked('cap')}
        label={t('activity.cap')}
        inputMode="numeric"
        placeholder={t('activity.capHint')}
        value={draft.cap}
        onChangeText={(cap) => composer.change({ cap })}
      />
      <Button kind="danger" icon="trash-outline" label={t('activity.discard')} onPress={composer.discard} />
    </View>
  );
}
