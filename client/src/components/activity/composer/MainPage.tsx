import { AUDIENCES, type Audience } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Segments } from '@/components/shared/Segments';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import type { DraftPlace } from '@/hooks/activities/useDraftPlace';
import { useNow } from '@/hooks/useNow';
import { useShortScreen } from '@/hooks/useShortScreen';
import { withCategory, type DraftErrors } from '@/utils/activity-draft';
import type { Draft } from '@/utils/draft-shape';
import { startSummary } from '@/utils/draft-start';
import { CategoryGrid } from '../CategoryGrid';
import { FieldError } from './Caution';
import { PlaceRow } from './PlaceRow';
import { StartKinds } from './StartKinds';
import { TitleRow } from './TitleRow';

const AUDIENCE_ICONS: Record<Audience, IconName> = { anyone: 'earth', ask: 'mci:hand-back-right', friends: 'link' };

interface Props {
  draft: Draft;
  errors: DraftErrors;
  place: DraftPlace;
  onWhen(): void;
}

/** All that an activity needs, and none of it has to be typed. */
export function MainPage({ draft, errors, place, onWhen }: Props): ReactElement {
  const { t } = useTranslation();
  const { composer } = useSession();
  const short = useShortScreen();
  const summary = startSummary(draft, useNow());
  const [heading, group] = short ? (['label', 'gap-1'] as const) : (['strong', 'gap-2'] as const);
  return (
    <View className={short ? 'gap-3 pt-1' : 'gap-4 pt-2.5'}>
      <TitleRow title={draft.title} error={errors.title} />
      <PlaceRow draft={draft} place={place} />
      <View role="radiogroup" aria-label={t('activity.category')} className={`pt-0.5 ${group}`}>
        {!short && <Words kind="strong">{t('activity.category')}</Words>}
        <FieldError message={errors.category} />
        <CategoryGrid value={draft.category} onChange={(category) => composer.change(withCategory(draft, category))} />
      </View>
      <View>
        {/* The row reaches into the gap above it, to be high enough for a thumb. */}
        <View
          pointerEvents="box-none"
          className={`flex-row items-end justify-between gap-2 ${short ? '-mt-6' : '-mt-4'}`}
        >
          <Words kind={heading} className={`shrink-0 ${short ? 'pb-1' : 'pb-2'}`}>
            {t('activity.start')}
          </Words>
          <Tappable
            role="button"
            action="when"
            aria-label={t('activity.changeStart', { summary })}
            onPress={onWhen}
            className={`min-h-12 shrink flex-row items-end gap-0.5 active:opacity-70 ${short ? 'pb-1' : 'pb-2.5'}`}
          >
            <Words kind="caption" tone="brand" maxFontSizeMultiplier={1.5} className="shrink text-right">
              {summary}
            </Words>
            <Icon name="chevron-forward" tone="brand" size={16} />
          </Tappable>
        </View>
        <StartKinds draft={draft} error={errors.startAt} onClock={onWhen} />
      </View>
      <View className={group}>
        <Words kind={heading}>{t('activity.audience')}</Words>
        <Segments
          label={t('activity.audience')}
          layout={short ? 'small' : 'stacked'}
          options={AUDIENCES.map((value) => ({
            value,
            label: t(`activity.audiences.${value}`),
            icon: AUDIENCE_ICONS[value],
          }))}
          value={draft.audience}
          onChange={composer.chooseAudience}
        />
      </View>
    </View>
  );
}
