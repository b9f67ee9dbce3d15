import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { vibrate } from '@/services/haptics';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface Props {
  label: string;
  selected: boolean;
  onPress(): void;
  icon?: IconName;
  /** Leaves the label to screen readers. */
  iconOnly?: boolean;
  role?: 'radio' | 'checkbox';
  className?: string;
}

export function Chip({
  label,
  selected,
  onPress,
  icon,
  iconOnly,
  role = 'radio',
  className = '',
}: Props): ReactElement {
  const tone = selected ? 'onAccent' : 'ink';
  function press(): void {
    vibrate('choice');
    onPress();
  }
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={press}
      className={`min-h-12 min-w-12 flex-row items-center justify-center gap-1.5 rounded-full border ${iconOnly ? '' : 'px-3.5'} active:opacity-70 ${selected ? 'border-common bg-common' : 'border-line bg-surface'} ${className}`}
    >
      {icon && <Icon name={icon} tone={tone} size={iconOnly ? 22 : 18} />}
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
        <Words role="alert" kind="label" tone="danger">
          {error}
        </Words>
      )}
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}
