import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { MapScreen } from '@/hooks/map/useMapScreen';
import { useShortScreen } from '@/hooks/useShortScreen';
import { EntryCard } from './EntryCard';

const WIDTH = 288;
const EDGE = 12;
const GAP = 10;
const STEP = WIDTH + GAP;
/** A browser does not say when scrolling has ended. */
const REST_MS = 120;
/** So many cards on each side are drawn. The rest are empty slots. */
const DRAWN = 5;

export const useCardHeight = (): number => (useShortScreen() ? 104 : 130);

/** The cards along the map's lower edge. The one in front is the chosen pin's, whichever of the two was moved. */
export function CardStrip({ map }: { map: MapScreen }): ReactElement {
  const { t } = useTranslation();
  const { entries, chosenId } = map;
  const chosen = entries.findIndex(({ id }) => id === chosenId);
  const minHeight = useCardHeight();
  const strip = useRef<ScrollView>(null);
  const [front, setFront] = useState(0);
  const rest = useRef<ReturnType<typeof setTimeout>>(undefined);
  const latest = useRef(map);
  useEffect(() => void (latest.current = map));
  useEffect(() => {
    // At once: a glide that stalled on a busy phone would choose a card on the way.
    strip.current?.scrollTo({ x: chosen * STEP, animated: false });
    return () => clearTimeout(rest.current);
  }, [chosen, chosenId]);

  function scrolled(x: number): void {
    const index = Math.round(x / STEP);
    setFront(index);
    clearTimeout(rest.current);
    // Between two cards, a finger is still on the strip.
    if (Math.abs(x - index * STEP) > EDGE) return;
    rest.current = setTimeout(() => {
      const { entries: now, chosenId: id, choose } = latest.current;
      if (now[index] && now[index].id !== id) choose(now[index]);
    }, REST_MS);
  }

  return (
    <ScrollView
      ref={strip}
      horizontal
      testID="cards"
      role="group"
      aria-label={t('map.cards')}
      showsHorizontalScrollIndicator={false}
      snapToInterval={STEP}
      decelerationRate="fast"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => scrolled(nativeEvent.contentOffset.x)}
      className="grow-0 web:snap-x web:snap-mandatory web:scroll-pl-[12px]"
      contentContainerStyle={{
        gap: GAP,
        paddingLeft: EDGE,
        paddingVertical: GAP,
        paddingRight: map.camera.room.width - WIDTH - EDGE,
      }}
    >
      {entries.map((entry, index) => (
        <View key={entry.id} className="web:snap-start" style={{ width: WIDTH, minHeight }}>
          {Math.abs(index - front) <= DRAWN && <EntryCard entry={entry} width={WIDTH} />}
        </View>
      ))}
    </ScrollView>
  );
}
