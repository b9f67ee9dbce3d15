import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Words } from '@/components/shared/Words';
import { usePalette } from '@/hooks/usePalette';

/** Says that the map is loading, and then whose names it shows. Its own ground keeps it apart from a town's name. */
export function MapNote({ loading, bottom }: { loading: boolean; bottom: number }): ReactElement {
  const { t } = useTranslation();
  const { brand } = usePalette();
  return (
    <View pointerEvents="none" className="absolute w-full max-w-phone items-start self-center px-3" style={{ bottom }}>
      <View
        className={`flex-row items-center gap-2 rounded-full border border-line bg-surface ${loading ? 'px-3 py-1.5' : 'px-2'}`}
      >
        {loading && <ActivityIndicator aria-label={t('map.loading')} size={16} color={brand} />}
        <Words kind="caption" tone="muted">
          {t(loading ? 'map.loading' : 'map.credit')}
        </Words>
      </View>
    </View>
  );
}
