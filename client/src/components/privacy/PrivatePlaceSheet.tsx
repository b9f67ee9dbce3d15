import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Field } from '@/components/shared/Field';
import { Sheet } from '@/components/shared/Sheet';
import { Words } from '@/components/shared/Words';
import { useSafeguardChange } from '@/hooks/useSafeguards';
import { toast } from '@/services/feedback';
import { addPrivatePlace, askPermission, PLACE_NAME_LENGTH, PlaceName } from '@/services/location';

async function addAskingIfNeeded(name: string): ReturnType<typeof addPrivatePlace> {
  const outcome = await addPrivatePlace(name);
  return outcome === 'denied' && (await askPermission()) ? addPrivatePlace(name) : outcome;
}

export function PrivatePlaceSheet({ first, onClose }: { first: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState<string>(first ? t('privacy.places.defaultName') : '');
  const [problem, setProblem] = useState<string>();
  const { mutate, data: outcome, isPending } = useSafeguardChange(addAskingIfNeeded);
  function save(): void {
    const parsed = PlaceName.safeParse(name);
    setProblem(parsed.error?.issues[0]?.message);
    if (!parsed.success) return;
    mutate(parsed.data, {
      onSuccess(result) {
        if (result !== 'added') return;
        toast(t('privacy.places.added'));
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
