import type { UseQueryOptions } from '@tanstack/react-query';
import { SECOND } from '@tds/contract';

/** Where the build puts the map's own files. */
export const APP_FOLDER = `${window.location.origin}${process.env.EXPO_BASE_URL ?? ''}`;
export const RETRY_MS = 5 * SECOND;

/** One of those files. It is fetched once, however long that takes. */
export function mapFile<T>(name: string): UseQueryOptions<T> {
  return {
    queryKey: ['device', 'map-file', name],
    queryFn: async () => {
      const answer = await fetch(`${APP_FOLDER}/${name}.json`);
      if (!answer.ok) throw new Error(`${name} was answered with ${answer.status}`);
      return answer.json();
    },
    staleTime: 'static',
    retry: true,
    retryDelay: RETRY_MS,
    structuralSharing: false,
  };
}
