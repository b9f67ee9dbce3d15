import type { Place, Point } from '@tds/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from '@/components/shared/RoundButton';
import type { MapFilter } from '@/utils/map-filter';
import { CategoryFilter } from './CategoryFilter';
import { PlaceSearch } from './PlaceSearch';
import { WhenFilter } from './WhenFilter';

interface Props {
  near: Point;
  filter: MapFilter;
  listing: boolean;
  onPlace(place: Place): void;
  onFilter(filter: MapFilter): void;
  onToggleList(): void;
  /** Everything below the filters. */
  children: ReactNode;
}

/** While the driver types, the suggestions have the screen: a keyboard leaves room for nothing else. */
export function MapToolbar({ near, filter, listing, onPlace, onFilter, onToggleList, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const searching = typed.trim() !== '';
  return (
    <View pointerEvents="box-none" className="w-full max-w-phone flex-1 gap-2 self-center pt-2">
      <View pointerEvents="box-none" className="flex-row items-start gap-2 px-3">
        <PlaceSearch near={near} typed={typed} onType={setTyped} onChoose={onPlace} />
        {!searching && (
          <>
            <CategoryFilter value={filter.category} onChange={(category) => onFilter({ ...filter, category })} />
            <RoundButton
              kind="floating"
              icon={listing ? 'map-outline' : 'list'}
              label={t(listing ? 'map.showMap' : 'map.showList')}
              onPress={onToggleList}
            />
          </>
        )}
      </View>
      {!searching && (
        <>
          <WhenFilter value={filter.when} onChange={(when) => onFilter({ ...filter, when })} />
          {children}
        </>
      )}
    </View>
  );
}
