import { HOUR } from '@tds/contract';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ZOOM } from '@/utils/map-view';
import { useAnswer } from '../session/useAnswer';

const IN_BROWSER = Platform.OS === 'web';

/** Whether a close view has streets. Google's map always does, and the browser's if the server has a basemap. */
export function useStreets(): boolean {
  const { data } = useAnswer('mapSources', {}, { enabled: IN_BROWSER, staleTime: HOUR });
  return !IN_BROWSER || data?.basemap === true;
}

/** Whom a view names for its ground, and then for its stops. Google's map names its own sources. */
export function useCredits(streets: boolean, zoom: number, forStops: string[] = []): string[] {
  const { t } = useTranslation();
  const forStreets = streets && zoom >= ZOOM.streets ? [t('map.streetsCredit'), t('map.tilesCredit')] : [];
  const ground = IN_BROWSER ? [t('map.credit'), ...forStreets] : [];
  return [...ground.filter((credit) => !forStops.some((other) => other.includes(credit))), ...forStops];
}
