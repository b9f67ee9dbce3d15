import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { MAX_DAYS_AHEAD, MAX_PLAN_DAYS, MAX_PLANS, type Plan } from '@tds/contract';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayRangePicker } from '@/components/map/DayRangePicker';
import { PlaceRow } from '@/components/map/PlaceRow';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Page, Scroll } from '@/components/shared/Page';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useUnits } from '@/hooks/accounts/useUnits';
import { usePlanning, useRuns } from '@/hooks/plans/usePlanning';
import { ROUNDED_KM, useRunForm } from '@/hooks/plans/useRunForm';
import { rangeText } from '@/utils/map-filter';
import { runName } from '@/utils/run-plan';
import { RunPlaces } from './RunPlaces';

/** Lets a driver with no room for another run make some, without losing what they have typed. */
function FullHouse({ runs, onDelete }: { runs: Plan[]; onDelete(run: Plan): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Words kind="heading">{t('runs.full', { most: MAX_PLANS })}</Words>
      <View>
        {runs.map((run) => (
          <PlaceRow
            key={run.id}
            icon="trash-outline"
            title={runName(run)}
            detail={rangeText(run)}
            label={t('runs.deleteNamed', { name: runName(run) })}
            onPress={() => onDelete(run)}
          />
        ))}
      </View>
    </Card>
  );
}

export function RunPlanner({ changingId }: { changingId?: string }): ReactElement {
  const { t } = useTranslation();
  const { length } = useUnits();
  const runs = useRuns();
  const changing = runs.find(({ id }) => id === changingId);
  const form = useRunForm(changing);
  const { plan, remove, busy, error } = usePlanning();
  const full = !changingId && runs.length >= MAX_PLANS;
  const refusal = error?.code === 'too_many_plans' && !full ? undefined : error?.message;
  const problem = form.problems.places ?? form.problems.days ?? refusal;
  const [{ feedback }, navigation] = [useSession(), useNavigation()];
  const saved = useRef(false);
  usePreventRemove(form.changed, async ({ data }) => {
    const question = { title: t('runs.form.discardQuestion'), confirmLabel: t('account.discard'), destructive: true };
    if (saved.current || (await feedback.confirm(question))) navigation.dispatch(data.action);
  });
  function showOnMap(run?: string): void {
    saved.current = true;
    router.dismissTo({ pathname: '/activities', params: { run } });
  }
  function save(): void {
    const run = form.check();
    if (run) plan(run, showOnMap, changing);
  }
  return (
    <Page
      title={t(changingId ? 'runs.change' : 'runs.plan')}
      footer={
        <>
          {problem && <Banner message={problem} />}
          <Button
            large
            label={t(form.places.length === 1 ? 'runs.form.saveOne' : 'runs.form.save')}
            busy={busy}
            onPress={save}
          />
        </>
      }
    >
      <Scroll>
        {full && !busy && <FullHouse runs={runs} onDelete={(run) => void remove(run)} />}
        <RunPlaces form={form} />
        <View className="gap-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-2">
            <Words kind="heading">{t('runs.form.days')}</Words>
            {form.days && <Words kind="strong">{rangeText(form.days)}</Words>}
          </View>
          <DayRangePicker range={form.days} daysAhead={MAX_DAYS_AHEAD + MAX_PLAN_DAYS - 1} onChange={form.setDays} />
        </View>
        <View className="flex-row gap-2">
          <Icon name="shield-checkmark" tone="onCommonSoft" size={18} />
          <Words kind="caption" tone="muted" className="flex-1">
            {t('runs.form.secret', { length: length(ROUNDED_KM) })}
          </Words>
        </View>
      </Scroll>
    </Page>
  );
}
