import type { Interest } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '@/components/shared/Tag';
import { Words } from '@/components/shared/Words';
import { INTEREST_ICONS } from '@/constants/interests';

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
    <View className="flex-row flex-wrap items-center gap-1.5">
      {shared.map((interest) => (
        <Tag key={interest} icon={INTEREST_ICONS[interest]} kind="common" label={t(`common.interests.${interest}`)} />
      ))}
      {shown.map((interest) => (
        <Tag key={interest} icon={INTEREST_ICONS[interest]} label={t(`common.interests.${interest}`)} />
      ))}
      {cut > 0 && (
        <Words kind="caption" tone="muted">
          {t('privacy.nearby.more', { count: cut })}
        </Words>
      )}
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
