import type { ActivityDetail } from '@tds/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Announce } from '@/components/shared/Announce';
import { Button } from '@/components/shared/Button';
import { FormScroll } from '@/components/shared/FormScroll';
import { useCover } from '@/components/shared/tap-guard';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useDraftPlace } from '@/hooks/activities/useDraftPlace';
import { useDraftStanding, usePublishing } from '@/hooks/activities/usePublishing';
import { takeBackButton } from '@/hooks/useBackButton';
import { useShortScreen } from '@/hooks/useShortScreen';
import type { Draft } from '@/utils/draft-shape';
import { Caution } from './Caution';
import { Cautions } from './Cautions';
import { DETAIL_FIELDS, DetailsPage } from './DetailsPage';
import { Dock, type DockProps } from './Dock';
import { MainPage } from './MainPage';
import { WhenPage } from './WhenPage';

export interface ComposerProps extends DockProps {
  onPublished(activity: ActivityDetail): void;
}

interface Shown {
  page: 'main' | 'when' | 'details';
  /** The field that stopped Publish. */
  wrong?: (typeof DETAIL_FIELDS)[number];
}

/** Publish, what it reveals and every warning sit below the scrolling fields, and above the keyboard. */
export function ComposerForm({ draft, onPublished, ...dock }: ComposerProps & { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { composer } = useSession();
  const short = useShortScreen();
  const [{ page, wrong }, setShown] = useState<Shown>({ page: 'main' });
  const place = useDraftPlace(draft);
  const { publish, busy, inDoubt, errors, problem } = usePublishing(draft, onPublished);
  const standing = useDraftStanding(draft);
  const main = page === 'main';
  const tall = page === 'details' || (page === 'when' && draft.start.kind === 'picked');
  useCover();
  useFocusEffect(
    useCallback(() => takeBackButton(main ? composer.close : () => setShown({ page: 'main' })), [composer, main]),
  );

  function turnTo(next: Shown['page']): void {
    Keyboard.dismiss();
    setShown({ page: next });
  }

  async function send(): Promise<void> {
    const found = await publish();
    const behindDetails = DETAIL_FIELDS.find((field) => found[field]);
    if (behindDetails) setShown({ page: 'details', wrong: behindDetails });
    else if (found.category || found.title) turnTo('main');
    else if (found.startAt) turnTo('when');
  }

  return (
    <Dock name={t(draft.editing ? 'activity.editActivity' : 'activity.newActivity')} tall={tall} {...dock}>
      {!main && (
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 px-4 pb-3 pt-4">
          <Words kind="title">{t(`activity.pages.${page}`)}</Words>
          <Words kind="caption" tone="muted">
            {standing}
          </Words>
        </View>
      )}
      <FormScroll key={`${page} ${wrong}`}>
        <View pointerEvents={busy ? 'none' : 'auto'} className="px-4">
          {main && <MainPage draft={draft} errors={errors} place={place} onWhen={() => turnTo('when')} />}
          {page === 'when' && <WhenPage draft={draft} errors={errors} />}
          {page === 'details' && <DetailsPage draft={draft} errors={errors} pinLabel={place.label} wrong={wrong} />}
        </View>
      </FormScroll>
      <View className={`gap-2 px-4 ${!main ? 'pt-3' : short ? 'pt-1' : 'pt-2'}`}>
        {main && (
          <Announce kind="caption" tone="muted" maxFontSizeMultiplier={1.5} className={short ? '' : 'pb-2'}>
            {t(`activity.reveals.${draft.audience}`)}
          </Announce>
        )}
        {main && inDoubt && <Caution kind="note" message={standing} />}
        {problem && <Caution kind="error" message={problem} />}
        <Cautions draft={draft} exposure={place.exposure} />
        <View className="flex-row flex-wrap gap-2">
          <Button
            large
            kind="soft"
            icon={main ? 'options-outline' : 'checkmark'}
            label={t(main ? 'activity.details' : 'activity.done')}
            className="min-w-[117px] grow"
            onPress={() => turnTo(main ? 'details' : 'main')}
          />
          <Button
            large
            className="grow-[100]"
            label={t(draft.editing ? 'common.save' : 'activity.publish')}
            busy={busy}
            onPress={send}
          />
        </View>
      </View>
    </Dock>
  );
}
