import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { RoundButton } from './RoundButton';
import { Tappable } from './Tappable';
import { Words } from './Words';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the subtitle a link. The title is part of the target, since one small line is too low for a thumb. */
  subtitleLink?: { icon: IconName; hint: string; onPress(): void };
  /** Round buttons at the right. */
  actions?: ReactNode;
  /** Leaves only the strip behind the status bar, whose text is light. */
  folded?: boolean;
}

/** The header does not scroll, so large text must leave room for the page. */
const GROWTH = 1.3;

function Titles({ title, subtitle, subtitleLink: link, large }: HeaderProps & { large: boolean }): ReactElement {
  const heading = (
    <Words
      kind={large ? 'title' : 'heading'}
      tone="onHeader"
      numberOfLines={link ? 1 : 2}
      maxFontSizeMultiplier={GROWTH}
    >
      {title}
    </Words>
  );
  if (!link)
    return (
      <View className="flex-1">
        {heading}
        {subtitle && (
          <Words kind="caption" tone="onHeader" maxFontSizeMultiplier={GROWTH}>
            {subtitle}
          </Words>
        )}
      </View>
    );
  return (
    <Tappable
      role="link"
      accessibilityHint={link.hint}
      onPress={() => link.onPress()}
      className="min-h-12 flex-1 active:opacity-70"
    >
      {heading}
      <View aria-live="polite" className="flex-row items-center gap-1">
        <Icon name={link.icon} tone="onHeader" size={16} />
        <Words kind="label" tone="onHeader" maxFontSizeMultiplier={GROWTH} className="shrink">
          {subtitle}
        </Words>
        <Icon name="chevron-forward" tone="onHeader" size={14} />
      </View>
    </Tappable>
  );
}

export function Header({ onBack, actions, folded, ...titles }: HeaderProps & { onBack?(): void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[palette.headerFrom, palette.headerTo]}
      start={[0, 0]}
      end={[1, 1]}
      style={{ paddingTop: top }}
    >
      {!folded && (
        <View className="min-h-[72px] w-full max-w-phone flex-row items-center gap-2 self-center px-4 py-2">
          {onBack && <RoundButton kind="header" icon="arrow-back" label={t('common.back')} onPress={onBack} />}
          <Titles {...titles} large={!onBack} />
          {actions}
        </View>
      )}
    </LinearGradient>
  );
}
