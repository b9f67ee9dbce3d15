import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { pixelOf, pointAt, type MapView, type Pixel, type Size } from '@/utils/map-view';
import type { Drawn } from './surface';

const touchOf = ({ nativeEvent }: GestureResponderEvent): Pixel => ({ x: nativeEvent.pageX, y: nativeEvent.pageY });

/** A view that lies over Google's map. As one of its markers, it would hand Google its point. */
export function OwnOverlay({ drawn, view, size }: { drawn: Drawn; view: MapView; size: Size }): ReactElement {
  const { point, box, face, label, onMove } = drawn;
  const [drag, setDrag] = useState<{ from: Pixel; to: Pixel }>();
  const rest = pixelOf(point, view, size);
  const at = drag ? { x: rest.x + drag.to.x - drag.from.x, y: rest.y + drag.to.y - drag.from.y } : rest;
  function drop(): void {
    setDrag(undefined);
    onMove?.(pointAt(at, view, size));
  }
  return (
    <View
      accessible
      role={onMove ? 'button' : 'img'}
      aria-label={label}
      pointerEvents={onMove ? 'box-only' : 'none'}
      style={{ position: 'absolute', left: at.x - box.x, top: at.y - box.y, width: box.width, height: box.height }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => setDrag({ from: touchOf(event), to: touchOf(event) })}
      onResponderMove={(event) => setDrag(drag && { ...drag, to: touchOf(event) })}
      onResponderRelease={drop}
      onResponderTerminate={() => setDrag(undefined)}
    >
      {face}
    </View>
  );
}
