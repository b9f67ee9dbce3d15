import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Announce } from '@/components/shared/Announce';
import { HEADER_GROWTH } from '@/components/shared/Header';
import { Icon } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useIntent } from '@/hooks/intents/useIntent';
import { usePrivacyStatus } from '@/hooks/location/usePrivacyStatus';
import { usePalette } from '@/hooks/usePalette';
import { vibrate } from '@/services/haptics';

const ICONS = {
  visible: 'eye',
  elsewhere: 'eye',
  stillVisible: 'warning',
  checking: 'time',
  hidden: 'eye-off',
  unlocated: 'eye-off',
} as const;
const TEXT = { kind: 'label', tone: 'onHeader', maxFontSizeMultiplier: HEADER_GROWTH } as const;

const openVisibility = (): void => router.push('/visibility');

/** Who can find the driver, and "Hide me". It says "hidden" only once the server has, never in advance. */
export function PrivacyBar(): ReactElement {
  const { t } = useTranslation();
  const { onHeader } = usePalette();
  const { is, line } = usePrivacyStatus();
  const { ask, busy } = useIntent('changeVisibility', { about: ({ visibility }) => visibility === 'hidden' });
  const hidden = is === 'hidden';
  const hiding = busy && !hidden;
  const label = t(hidden ? 'privacy.status.showMe' : 'privacy.status.hideMe');
  return (
    <View className="mb-0.5 flex-row rounded-[14px] bg-headerButton">
      <Tappable
        role="link"
        accessibilityHint={t('privacy.status.change')}
        onPress={openVisibility}
        className="min-h-12 flex-1 flex-row items-center gap-2 py-1.5 pl-3.5 pr-2 active:opacity-70"
      >
        <Icon name={ICONS[is]} tone="onHeader" size={18} />
        <Announce {...TEXT} className="shrink">
          {line}
        </Announce>
        <Icon name="chevron-forward" tone="onHeader" size={14} />
      </Tappable>
      <View className="w-px bg-onHeader opacity-30" />
      <Tappable
        role="button"
        aria-label={label}
        aria-busy={hiding}
        disabled={hiding}
        onPress={hidden ? openVisibility : () => ask({ visibility: 'hidden' }, () => vibrate('success'))}
        className="min-w-[86px] items-center justify-center px-3.5 active:opacity-70"
      >
        {hiding ? <ActivityIndicator aria-hidden color={onHeader} /> : <Words {...TEXT}>{label}</Words>}
      </Tappable>
    </View>
  );
}
