import type { Place, Point } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '@/components/shared/Sheet';
import { usePlaceSearch } from '@/hooks/map/usePlaceSearch';
import { SearchBox } from './SearchBox';
import { SearchResults } from './SearchResults';

interface Props {
  /** Leaves the phone only as whole degrees. */
  near?: Point;
  forget?: boolean;
  onPick(place: Place): void;
  onClose(): void;
}

function Search(props: Omit<Props, 'onClose'>): ReactElement {
  const search = usePlaceSearch({ ...props, spotsOnly: true });
  const { text, setText, submit } = search;
  // It has a least height, so that the box stays under the thumb as results come and go.
  return (
    <View className="min-h-[520px] gap-2">
      <View className="flex-row">
        <SearchBox autoFocus value={text} onChangeText={setText} onSubmitEditing={submit} onClear={() => setText('')} />
      </View>
      <SearchResults search={search} />
    </View>
  );
}

export function PlaceSearchSheet({ onClose, ...search }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('map.search.title')} onClose={onClose}>
      <Search {...search} />
    </Sheet>
  );
}
