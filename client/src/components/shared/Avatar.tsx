import type { NameCard } from '@tds/contract';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useCategoryLook, type CategoryLook } from '@/hooks/useCategoryLook';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Words } from './Words';

/** The largest face that the small copy of a photo fills sharply. */
const SMALL_PHOTO = 72;
const TINTS = ['watch-party', 'meal', 'walk', 'coffee', 'games', 'workout', 'cookout'] as const;

/** A driver without a photo keeps one gradient, which helps to tell the rows of a list apart. */
export function useFaceLook(name: string): CategoryLook {
  return useCategoryLook(TINTS[[...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % TINTS.length]!);
}

/** Of the first and the last word, past any quotation mark or emoji. */
function initialsOf(name: string): string {
  const [first = '', ...rest] = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (first + (rest.pop() ?? '')).toUpperCase();
}

/** The initials also stand in while a photo loads, or when it cannot. */
export function Avatar({ person, size = 56 }: { person: Omit<NameCard, 'id'>; size?: number }): ReactElement {
  const { displayName, photoUrl } = person;
  const { gradient, on } = useFaceLook(displayName);
  const uploaded = photoUrl?.startsWith('http');
  const uri = uploaded && size > SMALL_PHOTO ? `${photoUrl}?size=large` : photoUrl;
  const initials = initialsOf(displayName);
  const letters = { color: on, fontSize: size * 0.36, lineHeight: size * 0.52 };
  return (
    <Gradient
      aria-hidden
      colours={gradient}
      style={{ width: size, height: size }}
      className="items-center justify-center rounded-full"
    >
      {initials ? (
        <Words kind="name" allowFontScaling={false} style={letters}>
          {initials}
        </Words>
      ) : (
        <Icon name="person" colour={on} size={size * 0.45} />
      )}
      {uri && (
        <>
          {/* The server fills a photo's transparent parts in the same way. */}
          {!uploaded && <View className="absolute inset-0 bg-paper" />}
          <Image source={{ uri }} style={StyleSheet.absoluteFill} alt="" />
          <View className="absolute inset-0 bg-dimmer" />
        </>
      )}
    </Gradient>
  );
}
