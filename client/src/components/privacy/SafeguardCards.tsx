import { PRIVATE_PLACE, SQUARE_KM } from '@tds/contract';
import { router } from 'expo-router';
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
import { useSession } from '@/context/session';
import { useMe } from '@/hooks/accounts/useMe';
import { useUnits } from '@/hooks/accounts/useUnits';
import { useIntent } from '@/hooks/intents/useIntent';
import { useSafeguardChange, useSafeguards } from '@/hooks/location/useSafeguards';
import { lacksPlaces, type Kept, type PrivatePlace } from '@/services/location/safeguards';
import { GoWithout } from './GoWithout';
import { PrivatePlaceSheet } from './PrivatePlaceSheet';

function PrivatePlaces({ kept }: { kept: Kept }): ReactElement {
  const { t } = useTranslation();
  const { safeguards, feedback } = useSession();
  const [adding, setAdding] = useState(false);
  const { mutate } = useSafeguardChange(safeguards.remove);
  const lacking = lacksPlaces(kept, useMe());
  const { length } = useUnits();
  const { places } = kept;
  async function remove({ id, name }: PrivatePlace): Promise<void> {
    const question = {
      title: t('privacy.places.removeTitle', { name }),
      message: t('privacy.places.removeWhy'),
      confirmLabel: t('privacy.places.removeYes'),
      destructive: true,
    };
    if (await feedback.confirm(question)) mutate(id);
  }
  return (
    <Card>
      <Words kind="heading">{t('privacy.places.title')}</Words>
      <Words tone="muted">{t('privacy.places.about', { radius: length(PRIVATE_PLACE.radiusKm) })}</Words>
      {lacking && <Banner kind="warning" message={t('privacy.places.lacking')} />}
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
        <>
          <Button kind="soft" icon="add" label={t('privacy.places.add')} onPress={() => setAdding(true)} />
          <Button
            kind="plain"
            icon="map-outline"
            label={t('privacy.places.pick')}
            onPress={() => router.push('/private-place')}
          />
        </>
      ) : (
        <Words kind="caption" tone="muted">
          {t('privacy.places.full', { most: PRIVATE_PLACE.most })}
        </Words>
      )}
      {lacking && <GoWithout some={places.length > 0} />}
      {adding && <PrivatePlaceSheet first={places.length === 0} onClose={() => setAdding(false)} />}
    </Card>
  );
}

function WideBlur(): ReactElement {
  const { t } = useTranslation();
  const [{ wideBlur }, { length, short }] = [useMe(), useUnits()];
  const { ask } = useIntent('changeVisibility');
  return (
    <Card>
      <SettingRow
        role="switch"
        icon="grid-outline"
        title={t('privacy.wideBlur.title')}
        detail={t('privacy.wideBlur.detail', { wide: length(SQUARE_KM.wide), usual: short(SQUARE_KM.usual) })}
        checked={wideBlur}
        onPress={() => ask({ wideBlur: !wideBlur })}
      />
    </Card>
  );
}

export function SafeguardCards(): ReactElement {
  const { t } = useTranslation();
  const { safeguards } = useSession();
  const kept = useSafeguards();
  return (
    <>
      <WideBlur />
      {kept && <PrivatePlaces kept={kept} />}
      {kept === null && (
        <Banner message={t('privacy.storeFailed')} action={{ label: t('common.retry'), onPress: safeguards.share }} />
      )}
    </>
  );
}
