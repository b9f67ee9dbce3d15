import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Semi } from '@/components/shared/Semi';
import { Words } from '@/components/shared/Words';
import { i18next } from '@/locales';
import type { StopSign } from '@/utils/map-markers';
import { FIXED, textWidth } from './PinFace';
import type { FaceBox } from './surface';

const SIGN = 34;
const TARGET = 48;
const LONGEST_NAME = 112;

/** "Love's" without its number, and "Rest area" without its county. */
function shortName({ stop: { kind, name } }: StopSign): string {
  const bare = name.replace(/ #\S+$/, '');
  const plain = textWidth(bare) > LONGEST_NAME && (kind === 'rest_area' || kind === 'parking');
  return plain ? i18next.t(`map.stops.${kind}`) : bare;
}

export function signBox(sign: StopSign): FaceBox {
  const width = sign.named ? SIGN + 6 + Math.min(textWidth(shortName(sign)) + 4, LONGEST_NAME) : TARGET;
  return { width, height: TARGET, ...(sign.aside ? { x: -6, y: 10 } : { x: SIGN / 2, y: TARGET / 2 }) };
}

export function SignFace({ sign }: { sign: StopSign }): ReactElement {
  return (
    <View pointerEvents="none" className="flex-1 flex-row items-center" style={{ gap: 5 }}>
      <View
        className="items-center justify-center rounded-[6px] border border-onMapStop bg-mapStop"
        style={{ width: SIGN, height: 21 }}
      >
        <Semi width={26} tone="onMapStop" />
      </View>
      {sign.named && (
        <Words kind="label" tone="brand" numberOfLines={1} allowFontScaling={false} className="shrink" style={FIXED}>
          {shortName(sign)}
        </Words>
      )}
    </View>
  );
}

export const DOT_BOX: FaceBox = { width: 44, height: 44, x: 22, y: 22 };

export function DotFace({ icon }: { icon?: IconName }): ReactElement {
  return (
    <View pointerEvents="none" className="flex-1 items-center justify-center">
      <View className="absolute inset-0 rounded-full bg-mapDot opacity-25" />
      <View className="min-h-[20px] min-w-[20px] rounded-full border-[3px] border-paper bg-mapDot p-1">
        {icon && <Icon name={icon} tone="onShield" size={16} />}
      </View>
    </View>
  );
}

export function RingFace(): ReactElement {
  return <View pointerEvents="none" className="m-[8px] flex-1 rounded-full border-[3px] border-brand bg-brandSoft" />;
}
