import { DESCRIPTION_LENGTH, TITLE_LENGTH } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { ChipGroup } from '@/components/shared/Chip';
import { Field } from '@/components/shared/Field';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { withCategory, type DraftErrors } from '@/utils/activity-draft';
import type { Draft } from '@/utils/draft-shape';
import { CategoryGrid } from './CategoryGrid';
import { DurationFields } from './DurationFields';
import { StartFields } from './StartFields';

interface Props {
  draft: Draft;
  errors: DraftErrors;
  pinLabel: string;
  /** A keyboard or the calendar is about to open. */
  onCrowded(): void;
}

export function DraftFields({ draft, errors, pinLabel, onCrowded }: Props): ReactElement {
  const { t } = useTranslation();
  const { composer } = useSession();
  return (
    <>
      <ChipGroup label={t('activity.category')} error={errors.category}>
        <CategoryGrid value={draft.category} onChange={(category) => composer.change(withCategory(draft, category))} />
      </ChipGroup>
      <StartFields draft={draft} error={errors.startAt} onCalendar={onCrowded} />
      <DurationFields duration={draft.duration} error={errors.durationMin} onTyping={onCrowded} />
      <Field
        label={t('activity.title')}
        value={draft.title}
        max={TITLE_LENGTH.max}
        error={errors.title}
        onFocus={onCrowded}
        onChangeText={(title) => composer.change({ title })}
      />
      <View className="gap-2">
        <Field
          label={t('activity.place')}
          value={draft.placeLabel ?? pinLabel}
          placeholder={pinLabel}
          error={errors.placeLabel}
          onFocus={onCrowded}
          onChangeText={(placeLabel) => composer.change({ placeLabel })}
        />
        {draft.placeLabel === null ? (
          <Words kind="caption" tone="muted">
            {t('activity.placeHint')}
          </Words>
        ) : (
          <Button
            kind="plain"
            icon="location-outline"
            className="self-start"
            label={t('activity.placeFollow')}
            onPress={() => composer.change({ placeLabel: null })}
          />
        )}
      </View>
      <Field
        label={t('activity.cap')}
        inputMode="numeric"
        placeholder={t('activity.capHint')}
        value={draft.cap}
        error={errors.cap}
        onFocus={onCrowded}
        onChangeText={(cap) => composer.change({ cap })}
      />
      <Field
        label={t('activity.description')}
        multiline
        placeholder={t('activity.descriptionHint')}
        value={draft.description}
        max={DESCRIPTION_LENGTH.max}
        error={errors.description}
        onFocus={onCrowded}
        onChangeText={(description) => composer.change({ description })}
      />
    </>
  );
}
