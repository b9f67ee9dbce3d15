import type { Category } from '@tds/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Drawing } from '@/components/shared/Drawing';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Words } from '@/components/shared/Words';
import { DAY } from '@/constants/theme';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import { usePalette } from '@/hooks/usePalette';
import type { FaceBox } from './surface';

const DROP = { width: 44, height: 56, tip: 52 };
const LARGE = 1.28;
const TAG_HEIGHT = 18;
const WIDEST_TAG = 240;

export interface PinShape {
  large?: boolean;
  /** A few letters above the pin. */
  tag?: string;
  live?: boolean;
}

/** Android crops a marker to its box, so this leaves the tag more than it needs. */
export const textWidth = (text: string): number => Math.ceil(8.4 * text.length);

export function pinBox({ large, tag = '' }: PinShape): FaceBox {
  const scale = large ? LARGE : 1;
  const width = Math.ceil(Math.min(Math.max(DROP.width * scale + 4, textWidth(tag) + 18), WIDEST_TAG));
  const above = tag ? TAG_HEIGHT : 0;
  return { width, height: Math.ceil(above + DROP.height * scale), x: width / 2, y: above + DROP.tip * scale };
}

function Pin({ large, tag, live, fill, children }: PinShape & { fill: string; children: ReactNode }): ReactElement {
  const { pinEdge, onAccent } = usePalette();
  const scale = large ? LARGE : 1;
  const [width, height] = [DROP.width * scale, DROP.height * scale];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 44 56">
<ellipse cx="22" cy="52.5" rx="8" ry="3" fill="${onAccent}" opacity=".25"/>
<path d="M22 51.5 7.6 37A20.7 20.7 0 1 1 36.4 37Z" fill="${fill}" stroke="${pinEdge}" stroke-width="2.4" stroke-linejoin="round"/></svg>`;
  return (
    <View pointerEvents="none" className="flex-1 items-center justify-end">
      <View style={{ width, height }}>
        <Drawing svg={svg} width={width} height={height} />
        <View className="absolute items-center justify-center" style={{ width, height: width }}>
          {children}
        </View>
      </View>
      {tag && (
        <View className={`absolute top-0 max-w-full rounded-full px-2 py-px ${live ? 'bg-live' : 'bg-pinLabel'}`}>
          <Words
            kind="label"
            tone={live ? 'onAccent' : 'onPinLabel'}
            numberOfLines={1}
            allowFontScaling={false}
            style={FIXED}
          >
            {tag}
          </Words>
        </View>
      )}
    </View>
  );
}

/** A face has a fixed box, so its letters do not follow a browser's text size either. Its card says the same. */
export const FIXED = { fontSize: 13, lineHeight: 18 };

export function CategoryPin({ category, ...shape }: PinShape & { category: Category }): ReactElement {
  const { icon, pin } = useCategoryLook(category);
  return (
    <Pin {...shape} fill={pin.fill}>
      <Icon name={icon} colour={pin.on} size={shape.large ? 32 : 25} />
    </Pin>
  );
}

/** For what has no category: a place, or several activities. */
export function PlainPin({ sign, ...shape }: PinShape & { sign: IconName | number }): ReactElement {
  return (
    <Pin {...shape} fill={DAY.headerFrom}>
      {typeof sign === 'string' ? (
        <Icon name={sign} tone="onHeader" size={shape.large ? 30 : 24} />
      ) : (
        <Words
          kind="strong"
          tone="onHeader"
          allowFontScaling={false}
          style={{ ...FIXED, fontSize: sign < 100 ? 17 : 13 }}
        >
          {sign < 1000 ? sign : `${Math.floor(sign / 1000)}k`}
        </Words>
      )}
    </Pin>
  );
}
