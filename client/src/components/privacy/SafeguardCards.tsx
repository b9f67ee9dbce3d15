import { MINUTE, PRIVATE_PLACE, REPORT_INTERVAL, SQUARE_KM } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { RoundButton } from '@/components/shared/RoundButton';
import { SettingRow } from '@/components/shared/SettingRow';
import { Words } from '@/components/shared/Words';
import { useSafeguardChange, useSafeguards } from '@/hooks/useSafeguards';
import { confirm } from '@/services/feedback';
import { changeSafeguards, type PrivatePlace } from '@/services/location';
import { PrivatePlaceSheet } from './PrivatePlaceSheet';
import { WithdrawalWarning } from './WithdrawalWarning';

function PrivatePlaces({ places }: { places: PrivatePlace[] }): ReactElement {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  const { mutate } = useSafeguardChange(changeSafeguards);
  async function remove({ id, name }: PrivatePlace): Promise<void> {
    const question = {
      title: t('privacy.places.removeTitle', { name }),
      message: t('privacy.places.removeWhy'),
      confirmLabel: t('privacy.places.removeYes'),
      destructive: true,
    };
    if (await confirm(question)) mutate((current) => ({ places: current.places.filter((place) => place.id !== id) }));
  }
  return (
    <Card>
      <Words kind="heading">{t('privacy.places.title')}</Words>
      <Words tone="muted">{t('privacy.places.about', { km: PRIVATE_PLACE.radiusKm })}</Words>
      {places.map((place) => (
        <View key={place.id} className="flex-row items-center gap-3">
          <Icon name="home-outline" tone="brand" />
          <Words kind="strong" className="flex-1">
            {place.name}
          </Words>
          <RoundButton
            icon="trash-outline"
            label={t('privacy.places.remove', { name: place.name })}
            onPress={() => void remove(place)}
          />
        </View>
      ))}
      {places.length < PRIVATE_PLACE.most ? (
        <Button kind="soft" icon="add" label={t('privacy.places.add')} onPress={() => setAdding(true)} />
      ) : (
        <Words kind="caption" tone="muted">
          {t('privacy.places.full', { most: PRIVATE_PLACE.most })}
        </Words>
      )}
      {adding && <PrivatePlaceSheet first={places.length === 0} onClose={() => setAdding(false)} />}
    </Card>
  );
}

/** Wide blur and private places: the two settings that live on the phone alone. */
export function SafeguardCards(): ReactElement | null {
  const { t } = useTranslation();
  const { safeguards, unreadable, retry } = useSafeguards();
  const { mutate } = useSafeguardChange(changeSafeguards);
  if (unreadable)
    return <Banner message={t('privacy.storeFailed')} action={{ label: t('common.retry'), onPress: retry }} />;
  if (!safeguards) return null;
  const sizes = { km: SQUARE_KM.wide, metres: SQUARE_KM.usual * 1000, minutes: REPORT_INTERVAL / MINUTE };
  return (
    <>
      <WithdrawalWarning />
      <Card>
        <SettingRow
          role="switch"
          icon="grid-outline"
          title={t('privacy.wideBlur.title')}
          detail={t('privacy.wideBlur.detail', sizes)}
          checked={safeguards.wideBlur}
          onPress={() => mutate(({ wideBlur }) => ({ wideBlur: !wideBlur }))}
        />
      </Card>
      <PrivatePlaces places={safeguards.places} />
    </>
  );
}
