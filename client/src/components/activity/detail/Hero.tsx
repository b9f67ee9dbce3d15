import { useIsFocused } from '@react-navigation/native';
import { activityStateAt, type Activity, type Category } from '@tds/contract';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/shared/Button';
import { Gradient } from '@/components/shared/Gradient';
import { Icon } from '@/components/shared/Icon';
import { goBack } from '@/components/shared/Page';
import { RoundButton } from '@/components/shared/RoundButton';
import { Words } from '@/components/shared/Words';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import { useNight } from '@/hooks/useNight';
import { useNow } from '@/hooks/useNow';
import { useShortScreen } from '@/hooks/useShortScreen';
import { dotted } from '@/utils/activity-state';
import { countdownText, spanText, yourSpanText } from '@/utils/activity-when';
import { StatePill } from '../StatePill';

/** A title that would take more than two lines, or break a word, in the largest type. */
const LONG_TITLE = /.{23}|\S{11}/;

/** Stays behind the status bar while the page scrolls. */
export function StatusStrip({ category }: { category: Category }): ReactElement {
  const { gradient } = useCategoryLook(category);
  const [{ top }, focused, night] = [useSafeAreaInsets(), useIsFocused(), useNight()];
  return (
    <Gradient colours={gradient} direction="across" style={{ height: top }}>
      {focused && !night && <StatusBar style="dark" />}
    </Gradient>
  );
}

interface Props {
  activity: Activity;
  onShare?(): void;
  onMore(): void;
}

export function Hero({ activity, onShare, onMore }: Props): ReactElement {
  const { t } = useTranslation();
  const [now, short] = [useNow(), useShortScreen()];
  const { title, category } = activity;
  const { gradient, icon, mark, on } = useCategoryLook(category);
  const yourTime = yourSpanText(activity);
  return (
    <Gradient colours={gradient} direction="across">
      <View className={`w-full max-w-phone self-center ${short ? 'pb-10 pt-2' : 'pb-12 pt-3'}`}>
        <View className="flex-row items-center gap-2 px-3">
          <RoundButton kind="veiled" icon="arrow-back" label={t('common.back')} onPress={goBack} />
          <View className="flex-1" />
          {onShare && <Button pill kind="veiled" icon="share-social" label={t('links.share')} onPress={onShare} />}
          <RoundButton kind="veiled" icon="ellipsis-horizontal" label={t('activity.more')} onPress={onMore} />
        </View>
        <View className={`gap-0.5 px-5 ${short ? 'pt-2' : 'pt-3'}`}>
          <View className={`absolute right-2 ${short ? 'top-0' : 'top-2'}`}>
            <Icon name={icon} colour={mark} size={short ? 80 : 116} />
          </View>
          <View className={`justify-end gap-0.5 ${short ? 'pr-[64px]' : 'min-h-[104px] pr-[112px]'}`}>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <StatePill state={activityStateAt(activity, now)} />
              <Words kind="label" colour={on}>
                {dotted(t(`common.categories.${category}`), countdownText(activity, now))}
              </Words>
            </View>
            <Words kind={short || LONG_TITLE.test(title) ? 'title' : 'display'} colour={on} maxFontSizeMultiplier={1.4}>
              {title}
            </Words>
          </View>
          <Words kind={short ? 'strong' : 'large'} colour={on} className={short ? 'pr-[48px]' : 'mt-1.5'}>
            {spanText(activity, now)}
          </Words>
          {yourTime && (
            <Words kind="caption" colour={on}>
              {yourTime}
            </Words>
          )}
        </View>
      </View>
    </Gradient>
  );
}
