import type { Place } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlaceSearchSheet } from '@/components/map/PlaceSearchSheet';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { Semi } from '@/components/shared/Semi';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useUnits } from '@/hooks/accounts/useUnits';
import type { DraftPlace } from '@/hooks/activities/useDraftPlace';
import { useShortScreen } from '@/hooks/useShortScreen';
import type { Draft } from '@/utils/draft-shape';

export function PlaceRow({ draft, place }: { draft: Draft; place: DraftPlace }): ReactElement {
  const { t } = useTranslation();
  const { composer } = useSession();
  const [units, short] = [useUnits(), useShortScreen()];
  const [searching, setSearching] = useState(false);

  function moveTo(found: Place): void {
    setSearching(false);
    composer.movePin(found, { label: found.kind === 'stop' || found.kind === 'exit' ? found.label : undefined });
  }

  return (
    <View className={`flex-row items-center rounded-xl bg-brandSoft pl-3 ${short ? '' : 'min-h-14'}`}>
      {place.atStop ? <Semi width={36} tone="brand" /> : <Icon name="location" tone="brand" />}
      <Words kind="strong" numberOfLines={2} testID="draft-place" className="flex-1 pl-2">
        {units.place(draft.placeLabel?.trim() || place.label)}
      </Words>
      <Button
        kind="plain"
        label={t('activity.change')}
        name={t('activity.changePlace')}
        onPress={() => setSearching(true)}
      />
      {searching && (
        <PlaceSearchSheet
          near={draft.fromDot ? undefined : draft.pin}
          onPick={moveTo}
          onClose={() => setSearching(false)}
        />
      )}
    </View>
  );
}
