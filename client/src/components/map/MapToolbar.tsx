import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, ScrollView, View } from 'react-native';
import { RunButton } from '@/components/runs/RunButton';
import { RunRows } from '@/components/runs/RunRows';
import { RoundButton } from '@/components/shared/RoundButton';
import { useUnits } from '@/hooks/accounts/useUnits';
import type { MapScreen } from '@/hooks/map/useMapScreen';
import { usePlaceSearch } from '@/hooks/map/usePlaceSearch';
import { runName } from '@/utils/run-plan';
import { BackButton } from './BackButton';
import { FilterButton } from './FilterButton';
import { SearchBox } from './SearchBox';
import { SearchResults } from './SearchResults';

interface Props {
  map: MapScreen;
  /** What floats over the lower edge. */
  room: number;
  /** Everything below the search box. */
  children: ReactNode;
}

/** While the driver searches, the results have the screen: a keyboard leaves room for nothing else. */
export function MapToolbar({ map, room, children }: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { mark, run, searching, setSearching } = map;
  const search = usePlaceSearch({ near: map.camera.view?.centre, onPick: map.goTo });
  function close(): void {
    Keyboard.dismiss();
    search.setText('');
    setSearching(false);
  }
  function type(text: string): void {
    setSearching(true);
    search.setText(text);
  }
  const resting = mark
    ? { value: units.place(mark.label), onClear: map.unmark }
    : { value: run ? runName(run) : '', onClear: map.closeRun, clearLabel: t('runs.close') };
  return (
    <>
      <View pointerEvents="box-none" className="w-full max-w-phone flex-row items-center gap-2 px-3 pt-3">
        {searching && <RoundButton kind="floating" icon="arrow-back" label={t('map.search.close')} onPress={close} />}
        <SearchBox
          {...(searching ? { value: search.text, onClear: () => search.setText('') } : resting)}
          onFocus={() => setSearching(true)}
          onChangeText={type}
          onSubmitEditing={search.submit}
        />
        {!searching &&
          (run ? (
            <RunButton run={run} onDeleted={map.closeRun} />
          ) : (
            <FilterButton filter={map.filter} onChange={map.setFilter} />
          ))}
      </View>
      {searching ? (
        <ScrollView
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          keyboardShouldPersistTaps="handled"
          className="w-full max-w-phone"
          contentContainerStyle={{ padding: 16, paddingTop: 8, paddingBottom: room }}
        >
          <BackButton onPress={close} />
          {search.text.trim() === '' && <RunRows onLeave={close} />}
          <SearchResults search={search} />
        </ScrollView>
      ) : (
        children
      )}
    </>
  );
}
