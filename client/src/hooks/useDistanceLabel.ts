import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { preferences } from '@/services/preferences';

const KM_PER_MILE = 1.609344;

/** Miles are worked out from the label in km and rounded up, so they never tell more. */
export function useDistanceLabel(): (km: number) => string {
  const { t } = useTranslation();
  const { units } = useStore(preferences);
  return (km) => t(`common.${units}`, { distance: units === 'km' ? km : Math.ceil(km / KM_PER_MILE) });
}
