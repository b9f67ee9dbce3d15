import type { Plan } from '@tds/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlaceRow } from '@/components/map/PlaceRow';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { RoundButton } from '@/components/shared/RoundButton';
import { Sheet } from '@/components/shared/Sheet';
import { usePlanning } from '@/hooks/plans/usePlanning';
import { useNow } from '@/hooks/useNow';
import { dayOf, rangeText } from '@/utils/map-filter';
import { repeated, reversed, runName } from '@/utils/run-plan';
import { RunFacts } from './RunFacts';

interface Props {
  run: Plan;
  onDeleted(): void;
}

function RunSheet({ run, onDeleted, onClose }: Props & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { plan, remove, busy, error } = usePlanning();
  const [back, again] = [reversed(run, dayOf(useNow())), repeated(run)];
  function show(id?: string): void {
    onClose();
    router.setParams({ run: id });
  }
  function change(): void {
    onClose();
    router.push({ pathname: '/run', params: { id: run.id } });
  }
  return (
    <Sheet title={runName(run)} onClose={onClose}>
      <RunFacts run={run} />
      {error && <Banner message={error.message} />}
      <View>
        {run.places.length > 1 && (
          <PlaceRow
            icon="swap-horizontal"
            title={t('runs.reverse')}
            detail={rangeText(back)}
            disabled={busy}
            onPress={() => plan(back, show)}
          />
        )}
        <PlaceRow
          icon="repeat"
          title={t('runs.repeat')}
          detail={rangeText(again)}
          disabled={busy}
          onPress={() => plan(again, show)}
        />
        <PlaceRow
          icon="pencil"
          title={t('runs.change')}
          detail={t('runs.changeHint')}
          disabled={busy}
          onPress={change}
        />
      </View>
      <Button kind="danger" label={t('runs.delete')} onPress={async () => (await remove(run)) && onDeleted()} />
    </Sheet>
  );
}

/** Takes the filter's place while the map shows a run. */
export function RunButton(props: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton kind="chosen" icon="ellipsis-horizontal" label={t('runs.options')} onPress={() => setOpen(true)} />
      {open && <RunSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
