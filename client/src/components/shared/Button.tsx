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
  chosen: { surface: 'bg-common', tone: 'onAccent' },
  plain: { surface: '', tone: 'brand' },
  danger: { surface: 'bg-dangerSoft', tone: 'danger' },
} as const;

interface Props extends Pick<TappableProps, 'action' | 'repeatable'> {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  icon,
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
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-1.5 rounded-xl px-3.5 py-2.5 active:opacity-70 ${surface} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={20} />
      )}
      <Words kind="strong" tone={tone} className="shrink text-center">
        {label}
      </Words>
    </Tappable>
  );
}
