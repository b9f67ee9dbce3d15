import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Words } from './Words';

const KINDS = {
  main: { surface: 'bg-action', tone: 'onAccent' },
  soft: { surface: 'bg-brandSoft', tone: 'brand' },
  outlined: { surface: 'border border-line bg-surface', tone: 'ink' },
  chosen: { surface: 'border border-common bg-chosen', tone: 'onChosen' },
  quiet: { surface: 'bg-sunken', tone: 'ink' },
  veiled: { surface: 'bg-veil', tone: 'ink' },
  floating: { surface: 'border border-line bg-surface shadow-md shadow-shade', tone: 'ink' },
  plain: { surface: '', tone: 'brand' },
  danger: { surface: 'bg-dangerSoft', tone: 'danger' },
} as const;

/** Buttons often stay in sight under a page, which needs room too. */
const GROWTH = 1.6;

interface Props extends Pick<TappableProps, 'action' | 'repeatable'> {
  label: string;
  /** For screen readers, where the label alone says too little. */
  name?: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** For a screen's main action. */
  large?: boolean;
  pill?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  name = label,
  onPress,
  kind = 'main',
  icon,
  large,
  pill,
  busy,
  disabled,
  className = '',
  ...guard
}: Props): ReactElement {
  const { surface, tone } = KINDS[kind];
  const palette = usePalette();
  return (
    <Tappable
      {...guard}
      role="button"
      aria-label={name}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`${large ? 'min-h-14' : 'min-h-12'} ${pill ? 'rounded-full px-4' : 'rounded-[14px] px-3.5'} flex-row items-center justify-center gap-2 py-2.5 active:opacity-70 ${surface} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <Words
        kind={large && kind === 'main' ? 'large' : 'strong'}
        tone={tone}
        maxFontSizeMultiplier={GROWTH}
        className="shrink text-center"
      >
        {label}
      </Words>
    </Tappable>
  );
}
