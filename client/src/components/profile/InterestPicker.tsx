import { INTEREST_COUNT, type Interest } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Announce } from '@/components/shared/Announce';
import { Chip } from '@/components/shared/Chip';
import { Words } from '@/components/shared/Words';
import { INTEREST_GROUPS, INTEREST_ICONS } from '@/constants/interests';

interface Props {
  value: Interest[];
  error?: string;
  onChange(interests: Interest[]): void;
}

export function InterestPicker({ value, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { max } = INTEREST_COUNT;

  function chip(interest: Interest): ReactElement {
    const picked = value.includes(interest);
    return (
      <Chip
        key={interest}
        role="checkbox"
        className="min-w-[48%] grow"
        icon={INTEREST_ICONS[interest]}
        label={t(`common.interests.${interest}`)}
        selected={picked}
        disabled={!picked && value.length >= max}
        onPress={() => onChange(picked ? value.filter((other) => other !== interest) : [...value, interest])}
      />
    );
  }

  return (
    <View className="gap-3 py-1">
      <Words kind="heading">{t('account.interests', { count: value.length, max })}</Words>
      {error && (
        <Announce role="alert" kind="label" tone="danger">
          {error}
        </Announce>
      )}
      {INTEREST_GROUPS.map(({ name, interests }) => (
        <View key={name} role="group" aria-label={t(`common.interestGroups.${name}`)} className="gap-2">
          <Words kind="label" tone="muted">
            {t(`common.interestGroups.${name}`)}
          </Words>
          <View className="flex-row flex-wrap gap-2">{interests.map(chip)}</View>
        </View>
      ))}
    </View>
  );
}
