import type { Activity } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityCard } from '@/components/activity/ActivityCard';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Rise } from '@/components/shared/Rise';
import { RoundButton } from '@/components/shared/RoundButton';

interface Props {
  chosen?: Activity;
  aiming: boolean;
  onAim(aiming: boolean): void;
}

/** The map's lower edge: the chosen pin's card, or the way to create an activity. */
export function MapFooter({ chosen, aiming, onAim }: Props): ReactElement {
  const { t } = useTranslation();
  if (aiming)
    return (
      <Banner
        kind="note"
        message={t('map.tapTheSpot')}
        action={{ label: t('common.cancel'), onPress: () => onAim(false) }}
      />
    );
  if (chosen)
    return (
      <Rise key={chosen.id}>
        <View className="rounded-2xl border border-mapBorder">
          <ActivityCard activity={chosen} />
        </View>
      </Rise>
    );
  return (
    <View className="flex-row items-center gap-2">
      <Button
        icon="add-circle"
        label={t('map.create')}
        onPress={() => onAim(true)}
        className="flex-1 shadow-md shadow-shade"
      />
      <RoundButton
        kind="floating"
        icon="bookmark-outline"
        label={t('map.mine')}
        onPress={() => router.push('/activity/mine')}
      />
    </View>
  );
}
