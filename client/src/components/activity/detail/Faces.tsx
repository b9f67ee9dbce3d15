import { isFull, type ActivityDetail } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Icon } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useMe } from '@/hooks/accounts/useMe';
import { useShortScreen } from '@/hooks/useShortScreen';
import { dotted, roomText } from '@/utils/activity-state';

const SEATS = 6;
const SEAT = 'w-1/6 items-center gap-0.5';

function Seat({ name, children }: { name: string; children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      {!useShortScreen() && (
        <Words kind="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {name}
        </Words>
      )}
    </>
  );
}

interface Props {
  activity: ActivityDetail;
  open: boolean;
  onAll(): void;
}

/** One row: the faces that fit, a count of the rest and of those who are not named, and an empty seat. */
export function Faces({ activity, open, onAll }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const size = useShortScreen() ? 48 : 52;
  const { participants, participantCount: count, audience } = activity;
  const vacant = open && !isFull(activity);
  const seats = SEATS - Number(vacant);
  const faces = participants.slice(0, count <= seats ? seats : seats - 1);
  const rest = count - faces.length;
  const disc = { width: size, height: size };
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Words kind="heading">{t('activity.going', { count })}</Words>
        {open && (
          <Words kind="caption" tone="muted">
            {dotted(roomText(activity), vacant && t(`activity.joining.${audience}`))}
          </Words>
        )}
      </View>
      <View className="-mx-1 flex-row">
        {faces.map((person) => (
          <Tappable
            key={person.id}
            role="link"
            aria-label={person.id === me.id ? t('activity.yourself') : person.displayName}
            disabled={person.id === me.id}
            onPress={() => router.push(`/driver/${person.id}`)}
            className={`${SEAT} active:opacity-70`}
          >
            <Seat name={person.id === me.id ? t('activity.yourself') : person.displayName.split(' ')[0]!}>
              <Avatar person={person} size={size} />
            </Seat>
          </Tappable>
        ))}
        {rest > 0 && (
          <Tappable
            role="button"
            aria-label={t('activity.moreGoing', { count: rest })}
            onPress={onAll}
            className={`${SEAT} active:opacity-70`}
          >
            <Seat name={t('activity.more')}>
              <View style={disc} className="items-center justify-center rounded-full bg-sunken">
                <Words kind="strong" maxFontSizeMultiplier={1.3}>{`+${rest}`}</Words>
              </View>
            </Seat>
          </Tappable>
        )}
        {vacant && (
          <View aria-hidden className={SEAT}>
            <Seat name={t('activity.openSeat')}>
              <View
                style={disc}
                className="items-center justify-center rounded-full border-2 border-dashed border-outline"
              >
                <Icon name="person-outline" tone="muted" size={20} />
              </View>
            </Seat>
          </View>
        )}
      </View>
    </View>
  );
}
