import { DISTANCE_FLOOR_KM, SQUARE_KM } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';
import { Card } from '@/components/shared/Card';
import { Words } from '@/components/shared/Words';
import { FONTS } from '@/constants/theme';
import { useUnits } from '@/hooks/accounts/useUnits';
import { usePalette } from '@/hooks/usePalette';

function useFigures(): Record<'side' | 'floor', string> {
  const { short, length } = useUnits();
  return { side: short(SQUARE_KM.usual), floor: length(DISTANCE_FLOOR_KM) };
}

function BlurDrawing(): ReactElement {
  const { t } = useTranslation();
  const figures = useFigures();
  const palette = usePalette();
  const text = { fontFamily: FONTS.strong, fontSize: 13, fill: palette.ink };
  return (
    <View
      accessible
      role="img"
      aria-label={t('privacy.permission.drawing')}
      className="h-32 overflow-hidden rounded-xl bg-sunken"
    >
      <Svg width="100%" height="100%" viewBox="0 0 320 128">
        <Path
          d="M-200 20H520M-200 108H520M-60 0V128M28 0V128M116 0V128M204 0V128M292 0V128M380 0V128"
          stroke={palette.outline}
          strokeOpacity={0.35}
        />
        <Rect x={116} y={20} width={88} height={88} fill={palette.brandSoft} stroke={palette.brand} strokeWidth={2} />
        <Path d="M133 91L160 64" stroke={palette.brand} strokeWidth={2} strokeDasharray="3 4" />
        <Path d="M100 91H126M170 64H212" stroke={palette.muted} />
        <Circle cx={133} cy={91} r={6} fill={palette.action} />
        <Circle cx={160} cy={64} r={9} fill={palette.brand} />
        <Text x={94} y={95} textAnchor="end" {...text}>
          {t('privacy.permission.you')}
        </Text>
        <Text x={217} y={68} {...text}>
          {t('privacy.permission.sent')}
        </Text>
        <Text x={160} y={123} textAnchor="middle" {...text} fill={palette.muted}>
          {t('privacy.permission.side', figures)}
        </Text>
      </Svg>
    </View>
  );
}

export function BlurExplainer(): ReactElement {
  const { t } = useTranslation();
  const figures = useFigures();
  return (
    <Card>
      <Words kind="heading">{t('privacy.permission.heading')}</Words>
      <BlurDrawing />
      <Words>{t('privacy.permission.how', figures)}</Words>
      <Words tone="muted">{t('privacy.permission.limit', figures)}</Words>
    </Card>
  );
}
