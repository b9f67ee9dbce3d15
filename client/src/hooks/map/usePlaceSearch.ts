import { keepPreviousData } from '@tanstack/react-query';
import type { Place, Point } from '@tds/contract';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useSession } from '@/context/session';
import type { ApiError } from '@/services/connection/api-error';
import { withRecent } from '@/services/map/memory';
import { useAnswer } from '../session/useAnswer';

const TYPING_PAUSE_MS = 200;

interface Options {
  near?: Point;
  /** Leaves out states and whole roads, where a pin is wanted. */
  spotsOnly?: boolean;
  /** Keeps the pick out of the recent places, where it would outlive an erased run. */
  forget?: boolean;
  onPick(place: Place): void;
}

export interface PlaceSearch {
  text: string;
  setText(text: string): void;
  /** The recent ones, while nothing is typed. */
  places: Place[];
  /** Why there are none, where the server has more to say than that. */
  message?: string;
  tooWide: boolean;
  /** False while `places` still answers something typed earlier. */
  settled: boolean;
  error: ApiError | null;
  retry(): void;
  pick(place: Place): void;
  /** The search key. A match may be a guess at a typo, so it is taken only once the driver can see it, and no other. */
  submit(): void;
  forgetRecent(): void;
}

export function usePlaceSearch({ near, spotsOnly, forget, onPick }: Options): PlaceSearch {
  const { mapMemory } = useSession();
  const { recent } = useStore(mapMemory);
  const [text, setText] = useState('');
  const typed = text.trim();
  const [q, setQ] = useState(typed);
  useEffect(() => {
    const pause = setTimeout(() => setQ(typed), typed === '' ? 0 : TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);
  const { data, error, isFetching, refetch } = useAnswer(
    'geocode',
    // Whole degrees are enough to rank by.
    { query: { q, near: near && `${Math.round(near.lat)},${Math.round(near.lng)}` } },
    { enabled: q !== '' && typed !== '', placeholderData: q === '' ? { places: [] } : keepPreviousData },
  );
  const found = typed === '' ? recent : (data?.places ?? []);
  const places = found.filter(({ kind }) => !spotsOnly || kind !== 'region');
  const settled = q === typed && !isFetching;
  function pick(place: Place): void {
    Keyboard.dismiss();
    setText('');
    if (!forget) mapMemory.setState({ recent: withRecent(recent, place) });
    onPick(place);
  }
  return {
    ...{ text, setText, places, settled, error, pick },
    message: data?.message,
    tooWide: found.length > places.length,
    retry: () => void refetch(),
    submit: () => void (typed !== '' && settled && places.length === 1 && pick(places[0]!)),
    forgetRecent: () => mapMemory.setState({ recent: [] }),
  };
}
