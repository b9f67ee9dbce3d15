import type { Point } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Field } from '@/components/shared/Field';
import { Sheet } from '@/components/shared/Sheet';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useMe } from '@/hooks/accounts/useMe';
import { useSafeguardChange, useSafeguards } from '@/hooks/location/useSafeguards';
import { lacksPlaces, PLACE_NAME_LENGTH, PlaceName } from '@/services/location/safeguards';

interface Props {
  first: boolean;
  /** Picked on the map. Without one, it is where the phone is. */
  spot?: Point;
  onClose(): void;
  onAdded?(): void;
}

export function PrivatePlaceSheet({ first, spot, onClose, onAdded }: Props): ReactElement {
  const { t } = useTranslation();
  const { sensor, device, feedback } = useSession();
  const [kept, me] = [useSafeguards(), useMe()];
  const lacking = kept && lacksPlaces(kept, me);
  const [name, setName] = useState<string>(first ? t('privacy.places.defaultName') : '');
  const [problem, setProblem] = useState<string>();
  const {
    mutate,
    data: outcome,
    isPending,
  } = useSafeguardChange(async ({ name, again }: { name: string; again: boolean }) => {
    const add = (): ReturnType<typeof sensor.addPrivatePlace> => sensor.addPrivatePlace(name, spot, again);
    const first = await add();
    return first === 'denied' && (await device.positioning.ask()) === 'granted' ? add() : first;
  });
  function save(again: boolean): void {
    const parsed = PlaceName.safeParse(name);
    setProblem(parsed.error?.issues[0]?.message);
    if (!parsed.success) return;
    mutate(
      { name: parsed.data, again },
      {
        onSuccess(result) {
          if (result !== 'added') return;
          feedback.toast(t('privacy.places.added'));
          onClose();
          onAdded?.();
        },
      },
    );
  }
  return (
    <Sheet title={t('privacy.places.add')} onClose={onClose}>
      {!spot && <Words tone="muted">{t('privacy.places.sheetHint')}</Words>}
      <Field
        label={t('privacy.places.name')}
        value={name}
        onChangeText={setName}
        max={PLACE_NAME_LENGTH.max}
        error={problem}
        onSubmitEditing={lacking ? undefined : () => save(false)}
      />
      {outcome && outcome !== 'added' && <Banner kind="warning" message={t(`privacy.places.${outcome}`)} />}
      {lacking ? (
        <>
          <Words kind="strong">{t('privacy.places.whichIsIt')}</Words>
          <Button label={t('privacy.places.saveAgain')} busy={isPending} onPress={() => save(true)} />
          <Button kind="soft" label={t('privacy.places.saveNew')} disabled={isPending} onPress={() => save(false)} />
        </>
      ) : (
        <Button label={t('privacy.places.save')} busy={isPending} onPress={() => save(false)} />
      )}
    </Sheet>
  );
}
