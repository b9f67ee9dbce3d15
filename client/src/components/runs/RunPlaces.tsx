import { PLAN_PLACES } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlaceRow } from '@/components/map/PlaceRow';
import { PlaceSearchSheet } from '@/components/map/PlaceSearchSheet';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { RoundButton } from '@/components/shared/RoundButton';
import { Words } from '@/components/shared/Words';
import type { RunForm, Slot } from '@/hooks/plans/useRunForm';

const ICONS = { from: 'semi', via: 'ellipsis-vertical', to: 'flag' } as const;

/** A run's places in driving order, with an empty row for the next that it needs. */
export function RunPlaces({ form: { places, put, remove } }: { form: RunForm }): ReactElement {
  const { t } = useTranslation();
  const [slot, setSlot] = useState<Slot>();
  const rows = places.length < 2 ? [places[0], undefined] : places;
  return (
    <Card>
      <View>
        {rows.map((place, index) => {
          const kind = index === 0 ? 'from' : index === rows.length - 1 ? 'to' : 'via';
          const [role, title] = [t(`runs.form.${kind}`), place?.label ?? t('runs.form.choose')];
          return (
            <View key={index} className="flex-row items-center gap-2">
              <PlaceRow
                icon={ICONS[kind]}
                title={place ? title : role}
                detail={place ? role : index === 0 ? title : t('runs.form.optional')}
                label={t('runs.form.row', { role, place: title })}
                disabled={index > places.length}
                className="flex-1"
                onPress={() => setSlot({ index, replaces: true })}
              />
              {place && (
                <RoundButton
                  kind="plain"
                  icon="close"
                  label={t('runs.form.remove', { place: title })}
                  onPress={() => remove(index)}
                />
              )}
            </View>
          );
        })}
      </View>
      {places.length >= PLAN_PLACES.max ? (
        <Words kind="caption" tone="muted">
          {t('runs.form.tooManyPlaces', { most: PLAN_PLACES.max })}
        </Words>
      ) : (
        places.length >= 2 && (
          <Button
            kind="soft"
            icon="add"
            label={t('runs.form.addBetween')}
            onPress={() => setSlot({ index: places.length - 1, replaces: false })}
          />
        )
      )}
      {slot && (
        <PlaceSearchSheet
          forget
          near={places[slot.index - 1]}
          onClose={() => setSlot(undefined)}
          onPick={(place) => {
            setSlot(undefined);
            void put(place, slot);
          }}
        />
      )}
    </Card>
  );
}
