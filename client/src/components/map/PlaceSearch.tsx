import { SEARCH_LENGTH, type Place, type Point } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { usePalette } from '@/hooks/usePalette';
import { usePlaceSearch } from '@/hooks/map/usePlaceSearch';

interface Props {
  near: Point;
  typed: string;
  onType(text: string): void;
  onChoose(place: Place): void;
}

/** Even a lone match may be a guess at a typo, so the search key takes it only once the driver can see it. */
export function PlaceSearch({ near, typed, onType, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [chosen, setChosen] = useState<Place>();
  const { places, settled, error } = usePlaceSearch(typed, near);
  const text = chosen?.label ?? typed;
  const lone = settled && places.length === 1 && places[0];

  function type(next: string): void {
    setChosen(undefined);
    onType(next);
  }
  function choose(place: Place): void {
    Keyboard.dismiss();
    onType('');
    setChosen(place);
    onChoose(place);
  }

  return (
    <View className="flex-1 rounded-3xl border border-line bg-surface shadow-md shadow-shade web:focus-within:border-brand">
      <View className="flex-row items-center gap-2 pl-3.5">
        <Icon name="search" tone="muted" size={20} />
        <TextInput
          aria-label={t('map.search.label')}
          placeholder={t('map.search.hint')}
          placeholderTextColor={palette.muted}
          value={text}
          onChangeText={type}
          maxLength={SEARCH_LENGTH.max}
          autoCorrect={false}
          selectTextOnFocus
          enterKeyHint="search"
          onSubmitEditing={() => lone && choose(lone)}
          className="min-h-12 min-w-0 flex-1 pr-3 font-body text-base text-ink web:outline-none"
        />
        {text !== '' && (
          <Tappable
            role="button"
            aria-label={t('map.search.clear')}
            onPress={() => type('')}
            className="h-12 w-12 items-center justify-center active:opacity-70"
          >
            <Icon name="close-circle" tone="muted" />
          </Tappable>
        )}
      </View>
      {typed.trim() !== '' && (
        <ScrollView keyboardShouldPersistTaps="handled" className="max-h-[272px] border-t border-line">
          {places.map((place) => (
            <Tappable
              key={`${place.label} ${place.lat} ${place.lng}`}
              role="button"
              aria-label={place.label}
              onPress={() => choose(place)}
              className="min-h-12 flex-row items-center gap-2 px-4 py-2 active:opacity-70"
            >
              <Icon name="location-outline" tone="brand" size={20} />
              <Words className="flex-1">{place.label}</Words>
            </Tappable>
          ))}
          {places.length === 0 && (
            <View role="status" className="px-4 py-3">
              <Words tone="muted">{t(settled ? 'map.search.notFound' : 'map.search.searching')}</Words>
              {settled && error && (
                <Words kind="caption" tone="danger">
                  {error.message}
                </Words>
              )}
            </View>
          )}
        </ScrollView>
      )}
    </View>
  );
}
