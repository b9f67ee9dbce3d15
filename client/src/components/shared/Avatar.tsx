import type { NameCard } from '@tds/contract';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Icon } from './Icon';
import { Words } from './Words';

const LIST_SIZE = 56;
const TINTS = ['bg-brandSoft', 'bg-commonSoft', 'bg-warnSoft', 'bg-infoSoft'];

/** A driver without a photo keeps one tint, which helps to tell the rows of a list apart. */
function tintOf(name: string): string | undefined {
  return TINTS[[...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % TINTS.length];
}

export function Avatar({ person, size = LIST_SIZE }: { person: Omit<NameCard, 'id'>; size?: number }): ReactElement {
  const { displayName, photoUrl } = person;
  const uri = photoUrl && size > LIST_SIZE ? `${photoUrl}?size=large` : photoUrl;
  const initial = [...displayName.trim()][0]?.toUpperCase();
  const box = { width: size, height: size };
  return (
    <View
      aria-hidden
      style={box}
      className={`items-center justify-center overflow-hidden rounded-full ${tintOf(displayName)}`}
    >
      {uri ? (
        <Image source={{ uri }} style={box} alt="" />
      ) : initial ? (
        <Words kind="heading" allowFontScaling={false} style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}>
          {initial}
        </Words>
      ) : (
        <Icon name="person" tone="brand" size={size / 2} />
      )}
    </View>
  );
}
