import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroll } from '@/components/shared/FormScroll';
import { KeyboardRoom } from '@/components/shared/KeyboardRoom';
import { Semi } from '@/components/shared/Semi';
import { Words } from '@/components/shared/Words';
import { lightOf } from '@/constants/drawings/parts';
import { useNight } from '@/hooks/useNight';
import { useShortScreen } from '@/hooks/useShortScreen';
import { Scene } from './Scene';
import { SmallPrint } from './SmallPrint';

/** From this width on, the sheet stands beside the scene. */
const WIDE = 860;
const ON_SKY = { tone: 'onHeader', maxFontSizeMultiplier: 1.3 } as const;

function Pitch({ wide }: { wide: boolean }): ReactElement {
  const { t } = useTranslation();
  const short = useShortScreen() && !wide;
  const fontSize = wide ? 52 : short ? 32 : 40;
  return (
    <View className={wide ? 'px-14 pt-10' : short ? 'px-6 pt-4' : 'px-6 pt-6'}>
      <View className={`flex-row items-center gap-2 ${short ? 'mb-3' : 'mb-7 mt-0.5'}`}>
        <Semi width={40} tone="onHeader" />
        <Words {...ON_SKY} kind="strong" className="shrink">
          {t('common.appName')}
        </Words>
      </View>
      <Words {...ON_SKY} kind="display" style={{ fontSize, lineHeight: fontSize * 1.15 }}>
        {t('account.headline')}
      </Words>
      <Words {...ON_SKY} style={{ maxWidth: 296 }} className={short ? 'mt-1' : 'mt-2.5'}>
        {t('account.pitch')}
      </Words>
    </View>
  );
}

/** The scene, which takes the room that is left, and a sheet with `children`. A `long` sheet runs on below the screen. */
export function ScenePage({ long, children }: { long?: boolean; children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const short = useShortScreen();
  const { lot, sky } = lightOf(useNight());
  const [pitchHeight, setPitchHeight] = useState(0);
  const [area, setArea] = useState<LayoutRectangle>();
  const wide = width >= WIDE;
  // A covered screen measures as nothing.
  const stage = area &&
    pitchHeight > 0 &&
    area.height > pitchHeight && {
      middle: area.width / 2,
      bottom: area.height,
      width: area.width,
      height: area.height - pitchHeight,
    };
  return (
    <KeyboardRoom style={{ flex: 1, backgroundColor: lot }}>
      <FormScroll bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <View className={`grow ${wide ? 'flex-row' : ''}`}>
          {stage && <Scene width={width} height={stage.bottom} top={top} stage={stage} />}
          <View
            onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
            className={wide ? 'flex-1' : 'grow'}
            style={wide ? { height: height - 16, minHeight: 520 } : { minHeight: long ? height * 0.56 : 0 }}
          >
            <View
              onLayout={({ nativeEvent }) => setPitchHeight(nativeEvent.layout.height)}
              className="mb-36 pb-2"
              style={{ paddingTop: top }}
            >
              <Pitch wide={wide} />
            </View>
          </View>
          <View
            className={`self-center bg-surface ${short ? 'gap-2' : 'gap-3'} ${wide ? 'm-10 ml-0 w-[400px] rounded-3xl px-6 pt-6' : 'w-full max-w-phone rounded-t-3xl px-5 pt-4'}`}
            style={{ paddingBottom: bottom }}
          >
            {children}
            <SmallPrint />
          </View>
        </View>
      </FormScroll>
      {/* The status bar's text is light, so the sheet must not scroll under it. */}
      <View className="absolute inset-x-0 top-0 opacity-80" style={{ height: top, backgroundColor: sky[0] }} />
    </KeyboardRoom>
  );
}
