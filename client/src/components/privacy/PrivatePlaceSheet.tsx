import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Field } from '@/components/shared/Field';
import { Sheet } from '@/components/shared/Sheet';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useSafeguardChange } from '@/hooks/location/useSafeguards';
import { PLACE_NAME_LENGTH, PlaceName } from '@/services/location/safeguards';

export function PrivatePlaceSheet({ first, onClose }: { first: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { sensor, device, feedback } = useSession();
  const [name, setName] = useState<string>(first ? t('privacy.places.defaultName') : '');
  const [problem, setProblem] = useState<string>();
  const {
    mutate,
    data: outcome,
    isPending,
  } = useSafeguardChange(async (name: string) => {
    const first = await sensor.addPrivatePlace(name);
    return first === 'denied' && (await device.positioning.ask()) === 'granted' ? sensor.addPrivatePlace(name) : first;
  });
  function save(): void {
    const parsed = PlaceName.safeParse(name);
    setProblem(parsed.error?.issues[0]?.message);
    if (!parsed.success) return;
    mutate(parsed.data, {
      onSuccess(result) {
        if (result !== 'added') return;
        feedback.toast(t('privacy.places.added'));
        onClose();
      },
    });
  }
  return (
    <Sheet title={t('privacy.places.add')} onClose={onClose}>
      <Words tone="muted">{t('privacy.places.sheetHint')}</Words>
      <Field
        label={t('privacy.places.name')}
        value={name}
        onChangeText={setName}
        max={PLACE_NAME_LENGTH.max}
        error={problem}
        onSubmitEditing={save}
      />
      {outcome && outcome !== 'added' && <Banner kind="warning" message={t(`privacy.places.${outcome}`)} />}
      <Button label={t('privacy.places.save')} busy={isPending} onPress={save} />
    </Sheet>
  );
}
