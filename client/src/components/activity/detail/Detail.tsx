import { mayShare, type ActivityDetail } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ShareSheet } from '@/components/links/ShareSheet';
import { Remote } from '@/components/shared/Remote';
import type { Loading } from '@/hooks/replica/useHeld';
import { useNow } from '@/hooks/useNow';
import { useShortScreen } from '@/hooks/useShortScreen';
import { isOpenAt } from '@/utils/activity-state';
import { Askers } from './Askers';
import { CancelSheet } from './CancelSheet';
import { DelaySheet } from './DelaySheet';
import { Faces } from './Faces';
import { GuestsSheet } from './GuestsSheet';
import { Hero, StatusStrip } from './Hero';
import { HostBubble } from './HostBubble';
import { JoinActions } from './JoinActions';
import { MoreSheet, type Tool } from './MoreSheet';
import { News } from './News';
import { PlaceCard } from './PlaceCard';

interface Props {
  activity: ActivityDetail;
  query: Loading<ActivityDetail>;
  onReport(): void;
}

export function Detail({ activity, query, onReport }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const short = useShortScreen();
  const open = isOpenAt(activity, useNow());
  const [sheet, setSheet] = useState<Tool | 'more' | 'share'>();
  const onClose = (): void => setSheet(undefined);
  const shares = open && mayShare(activity);
  return (
    <View className="flex-1 bg-ground">
      <StatusStrip category={activity.category} />
      <ScrollView>
        <Hero
          activity={activity}
          onShare={shares ? () => setSheet('share') : undefined}
          onMore={() => setSheet('more')}
        />
        <View className="-mt-6 rounded-t-3xl bg-ground">
          <View className="w-full max-w-phone self-center">
            <Remote query={query}>
              {() => (
                <View className={`px-4 pb-2 ${short ? 'gap-3 pt-3' : 'gap-6 pt-4'}`}>
                  <News activity={activity} open={open} />
                  <Askers activity={activity} />
                  <HostBubble activity={activity} />
                  <Faces activity={activity} open={open} onAll={() => setSheet('guests')} />
                  <PlaceCard activity={activity} open={open} />
                </View>
              )}
            </Remote>
          </View>
        </View>
      </ScrollView>
      <View
        className="w-full max-w-phone gap-2 self-center px-4 pt-2"
        style={{ paddingBottom: Math.max(bottom, short ? 10 : 16) }}
      >
        <JoinActions activity={activity} open={open} />
      </View>
      {sheet === 'more' && (
        <MoreSheet activity={activity} open={open} onTool={setSheet} onReport={onReport} onClose={onClose} />
      )}
      {sheet === 'share' && shares && <ShareSheet activity={activity} onClose={onClose} />}
      {sheet === 'guests' && <GuestsSheet activity={activity} open={open} onClose={onClose} />}
      {sheet === 'delay' && <DelaySheet activity={activity} onClose={onClose} />}
      {sheet === 'cancel' && <CancelSheet activity={activity} onClose={onClose} />}
    </View>
  );
}
