import type { NameCard } from '@tds/contract';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Words } from './Words';

const LIST_SIZE = 56;

export function Avatar({ person, size = LIST_SIZE }: { person: Omit<NameCard, 'id'>; size?: number }): ReactElement {
  const { displayName, photoUrl } = person;
  const uri = photoUrl && size > LIST_SIZE ? `${photoUrl}?size=large` : photoUrl;
  const box = { width: size, height: size };
  return (
    <View aria-hidden style={box} className="items-center justify-center overflow-hidden rounded-full bg-brandSoft">
      {uri ? (
        <Image source={{ uri }} style={box} alt="" />
      ) : (
        <Words
          kind="heading"
          tone="brand"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {[...displayName][0]?.toUpperCase()}
        </Words>
      )}
    </View>
  );
}
