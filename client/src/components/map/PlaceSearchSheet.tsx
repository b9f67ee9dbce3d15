import type { Place, Point } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/shared/Sheet';
import { centreOf, UNITED_STATES } from '@/utils/map-area';
import { PlaceSearch } from './PlaceSearch';

interface Props {
  near?: Point;
  onPick(place: Place): void;
  onClose(): void;
}

export function PlaceSearchSheet({ near = centreOf(UNITED_STATES), onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  return (
    <Sheet title={t('map.search.label')} onClose={onClose}>
      <PlaceSearch near={near} typed={typed} onType={setTyped} onChoose={onPick} />
    </Sheet>
  );
}
