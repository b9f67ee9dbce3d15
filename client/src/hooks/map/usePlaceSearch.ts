import { keepPreviousData } from '@tanstack/react-query';
import type { Place, Point } from '@tds/contract';
import { useEffect, useState } from 'react';
import type { ApiError } from '@/services/connection/api-error';
import { useAnswer } from '../session/useAnswer';

const TYPING_PAUSE_MS = 200;

interface Suggestions {
  places: Place[];
  /** False while `places` still answers something typed earlier. */
  settled: boolean;
  error: ApiError | null;
}

export function usePlaceSearch(text: string, centre: Point): Suggestions {
  const typed = text.trim();
  const [q, setQ] = useState(typed);
  useEffect(() => {
    const pause = setTimeout(() => setQ(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);
  // Whole degrees are enough to rank by.
  const near = `${Math.round(centre.lat)},${Math.round(centre.lng)}`;
  const { data, error, isFetching } = useAnswer(
    'geocode',
    { query: { q, near } },
    {
      enabled: q !== '',
      placeholderData: q === '' ? undefined : keepPreviousData,
    },
  );
  return { places: data?.places ?? [], settled: q === typed && !isFetching, error };
}
