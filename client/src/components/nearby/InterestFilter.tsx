import { INTERESTS, type Interest } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { Chip } from '@/components/shared/Chip';
import { INTEREST_ICONS } from '@/constants/interests';
import { useMe } from '@/hooks/accounts/useMe';
import { useShortScreen } from '@/hooks/useShortScreen';

interface Props {
  value: Interest | undefined;
  onChange(interest: Interest | undefined): void;
}

export function InterestFilter({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const short = useShortScreen();
  const mineFirst = [...new Set([...useMe().interests, ...INTERESTS])];
  return (
    <View role="radiogroup" aria-label={t('privacy.nearby.filter')}>
      {/* A mouse cannot swipe, so it needs the scroll bar. */}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={Platform.OS === 'web'}
        contentContainerClassName={`gap-2 px-4 ${short ? 'py-2' : 'py-3'}`}
      >
        <Chip
          label={t('common.all')}
          name={t('privacy.nearby.allInterests')}
          selected={!value}
          onPress={() => onChange(undefined)}
        />
        {mineFirst.map((interest) => (
          <Chip
            key={interest}
            icon={INTEREST_ICONS[interest]}
            label={t(`common.interests.${interest}`)}
            selected={interest === value}
            onPress={() => onChange(interest === value ? undefined : interest)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
