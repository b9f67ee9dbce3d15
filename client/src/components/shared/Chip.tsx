import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { vibrate } from '@/services/haptics';
import { Announce } from './Announce';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface Props {
  label: string;
  /** For screen readers, where the label alone says too little. */
  name?: string;
  selected: boolean;
  onPress(): void;
  icon?: IconName;
  /** Leaves the label to screen readers. */
  iconOnly?: boolean;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  className?: string;
}

export function Chip({
  label,
  name = label,
  selected,
  onPress,
  icon,
  iconOnly,
  role = 'radio',
  disabled,
  className = '',
}: Props): ReactElement {
  const tone = selected ? 'onChosen' : 'ink';
  function press(): void {
    vibrate('choice');
    onPress();
  }
  return (
    <Tappable
      role={role}
      aria-label={name}
      aria-checked={selected}
      disabled={disabled}
      onPress={press}
      className={`min-h-12 min-w-12 flex-row items-center justify-center gap-1.5 rounded-full border ${iconOnly ? '' : icon ? 'px-3.5' : 'px-4'} active:opacity-70 ${selected ? 'border-common bg-chosen' : 'border-line bg-surface'} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {icon && <Icon name={icon} tone={selected ? tone : 'onCommonSoft'} size={iconOnly ? 22 : 20} />}
      {!iconOnly && (
        <Words kind={selected ? 'strong' : 'body'} tone={tone} className="shrink py-1 text-center">
          {label}
        </Words>
      )}
    </Tappable>
  );
}

export function ChipGroup({
  label,
  error,
  children,
}: {
  label: string;
  error?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="group" aria-label={label} className="gap-2">
      <Words kind="strong">{label}</Words>
      {error && (
        <Announce role="alert" kind="label" tone="danger">
          {error}
        </Announce>
      )}
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}
