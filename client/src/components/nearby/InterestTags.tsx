import type { Interest } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '@/components/shared/Tag';

interface Props {
  shared?: Interest[];
  others?: Interest[];
  /** Other interests fill the row up to this many tags. Shared ones are never cut. */
  room?: number;
}

export function InterestTags({ shared = [], others = [], room = Infinity }: Props): ReactElement {
  const { t } = useTranslation();
  const shown = others.slice(0, Math.max(0, room - shared.length));
  const cut = others.length - shown.length;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {shared.map((interest) => (
        <Tag key={interest} kind="common" label={t(`common.interests.${interest}`)} />
      ))}
      {shown.map((interest) => (
        <Tag key={interest} label={t(`common.interests.${interest}`)} />
      ))}
      {cut > 0 && <Tag label={t('privacy.nearby.more', { count: cut })} />}
    </View>
  );
}

export function unsharedInterests({
  interests,
  sharedInterests,
}: {
  interests: Interest[];
  sharedInterests: Interest[];
}): Interest[] {
  return interests.filter((interest) => !sharedInterests.includes(interest));
}
