import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';
import { useShortScreen } from '@/hooks/useShortScreen';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { RoundButton } from './RoundButton';
import { Tappable } from './Tappable';
import { Words } from './Words';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the subtitle a link. The title is part of the target, since one small line is too low for a thumb. */
  subtitleLink?: { icon: IconName; hint: string; onPress(): void };
  /** Before the title, such as a face. */
  leading?: ReactNode;
  /** Right after the title. */
  trailing?: ReactNode;
  /** Under the title's row, on the gradient. */
  below?: ReactNode;
  /** Round buttons at the right. */
  actions?: ReactNode;
}

/** The header does not scroll, so large text must leave room for the page. */
export const HEADER_GROWTH = 1.3;

function Titles({
  title,
  subtitle,
  subtitleLink: link,
  trailing,
  below,
  large,
}: HeaderProps & { large: boolean }): ReactElement {
  const short = useShortScreen();
  const heading = (
    <Words
      kind={large ? 'title' : 'heading'}
      tone="onHeader"
      numberOfLines={link ? 1 : 2}
      className="shrink"
      maxFontSizeMultiplier={large ? 1.15 : HEADER_GROWTH}
    >
      {title}
    </Words>
  );
  if (!link)
    return (
      <View className="flex-1">
        <View className="flex-row items-center">
          {heading}
          {trailing}
        </View>
        {subtitle && (
          <Words
            kind={below && large && !short ? 'body' : 'caption'}
            tone="onHeader"
            maxFontSizeMultiplier={HEADER_GROWTH}
          >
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
      <View className="flex-row items-center gap-1">
        <Icon name={link.icon} tone="onHeader" size={16} />
        <Words kind="label" tone="onHeader" maxFontSizeMultiplier={HEADER_GROWTH} className="shrink">
          {subtitle}
        </Words>
        <Icon name="chevron-forward" tone="onHeader" size={14} />
      </View>
    </Tappable>
  );
}

export function Header({
  onBack,
  leading,
  actions,
  below,
  ...titles
}: HeaderProps & { onBack?(): void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const short = useShortScreen();
  const { top } = useSafeAreaInsets();
  return (
    <Gradient colours={[palette.headerFrom, palette.headerTo]} className="rounded-b-3xl" style={{ paddingTop: top }}>
      <View className={`w-full max-w-phone self-center px-4 ${short ? 'gap-1.5 py-2' : 'gap-3 py-3'}`}>
        <View className="min-h-[52px] flex-row items-center gap-2">
          {onBack && <RoundButton kind="header" icon="arrow-back" label={t('common.back')} onPress={onBack} />}
          {leading}
          <Titles {...titles} below={below} large={!onBack} />
          {actions}
        </View>
        {below}
      </View>
    </Gradient>
  );
}
