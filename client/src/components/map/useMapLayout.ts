import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTabBarRoom } from '@/components/shell/TabPage';
import { useComposer } from '@/hooks/activities/useComposer';
import type { Room } from '@/hooks/map/useMapCamera';
import { PIN_ROOM } from '@/utils/map-markers';
import type { Size } from '@/utils/map-view';
import { useCardHeight } from './CardStrip';
import { hasMouse } from './MapControls';

export const PANEL_WIDTH = 400;
const WIDE_FROM = 880;
/** A control and the gap beside it. */
export const ROW = 56;
/** The composer's bar for a waiting draft. */
const DRAFT_BAR = 76;
/** What a list leaves free above the tab bar. The cards bring their own gap. */
const LIST_GAP = 10;

interface Layout {
  wide: boolean;
  room: Room;
  safeTop: number;
  /** The height of the tab bar, and of what floats right above it. */
  floor: number;
  onMap(event: LayoutChangeEvent): void;
  onFooter(event: LayoutChangeEvent): void;
  onSheet(height: number): void;
}

/** Measures how much of the map the controls leave free. */
export function useMapLayout(): Layout {
  const window = useWindowDimensions();
  const { top: safeTop } = useSafeAreaInsets();
  const { open, draft } = useComposer();
  const wide = window.width >= WIDE_FROM;
  const floor = useTabBarRoom() + (draft ? DRAFT_BAR : 0) - LIST_GAP;
  const cards = useCardHeight() + 12;
  const [measured, setMeasured] = useState<Size>();
  const [footer, setFooter] = useState(ROW + (wide ? 0 : cards));
  const [sheet, setSheet] = useState<number>();
  const { width, height } = measured ?? { width: window.width - (wide ? PANEL_WIDTH : 0), height: window.height };
  const edges = open
    ? { top: safeTop + PIN_ROOM.height, bottom: wide ? 0 : (sheet ?? 0.75 * height), corner: { width: 0, height: 0 } }
    : {
        top: safeTop + ROW + PIN_ROOM.height + 8,
        bottom: floor + footer,
        corner: { width: ROW + PIN_ROOM.width / 2, height: ROW * (hasMouse() ? 3 : 1) },
      };
  // A tab that is out of sight has no size.
  return {
    ...{ wide, safeTop, floor, onSheet: setSheet },
    room: { width, height, ...edges },
    onMap: ({ nativeEvent: { layout } }) => void (layout.width > 0 && setMeasured(layout)),
    onFooter: ({ nativeEvent: { layout } }) => void (layout.height > 0 && setFooter(Math.round(layout.height))),
  };
}
