import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Card } from './Card';
import { deferred } from './deferred';
import { RoundButton } from './RoundButton';
import type { SheetProps } from './SlidingSheet';
import { useCover } from './tap-guard';
import { Words } from './Words';

// Sheets, gestures and Reanimated are a quarter of the app, so a browser gets them after its first screen.
const useSheets = deferred(() => import('./SlidingSheet'));

const Layer = createContext<Element | null>(null);

export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [layer, setLayer] = useState<Element | null>(null);
  return (
    <View className="flex-1">
      <Layer value={layer}>{children}</Layer>
      <div ref={setLayer} />
    </View>
  );
}

function Awaited({ stalled, onClose }: { stalled: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { brand } = usePalette();
  useCover();
  return (
    <View className="flex-1 items-center justify-end p-3">
      <Card className="w-full max-w-phone flex-row items-center border border-line">
        <ActivityIndicator aria-hidden color={brand} />
        <Words role="status" className="flex-1">
          {t(stalled ? 'common.noSignal' : 'common.loading')}
        </Words>
        <RoundButton icon="close" label={t('common.cancel')} onPress={onClose} />
      </Card>
    </View>
  );
}

export function Sheet(props: SheetProps): ReactElement | null {
  const layer = use(Layer);
  const { code, stalled } = useSheets();
  if (!layer) return null;
  return createPortal(
    <View style={StyleSheet.absoluteFill}>
      {code ? (
        <code.SheetHost>
          <code.Sheet {...props} />
        </code.SheetHost>
      ) : (
        <Awaited stalled={stalled} onClose={props.onClose} />
      )}
    </View>,
    layer,
  );
}
