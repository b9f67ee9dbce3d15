import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';

const KINDS = {
  go: { surface: 'bg-common', tone: 'onAccent' },
  stop: { surface: 'bg-action', tone: 'onAccent' },
  on: { surface: 'bg-onHeader', tone: 'onAccent' },
  off: { surface: 'bg-headerButton', tone: 'onHeader' },
} as const;

/** Not a class: a view that gains a transform from one is remounted, which hangs a development build. */
const HUNG_UP = { transform: [{ rotate: '135deg' }] };

interface Props {
  icon: IconName;
  label: string;
  kind: keyof typeof KINDS;
  /** Given for a switch. */
  checked?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function CallKey({ icon, label, kind, checked, disabled, onPress }: Props): ReactElement {
  const { surface, tone } = KINDS[kind];
  return (
    <Tappable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      className={`flex-1 items-center gap-2 active:opacity-70 ${disabled ? 'opacity-50' : ''}`}
    >
      <View
        className={`h-[64px] w-[64px] items-center justify-center rounded-full ${surface}`}
        style={kind === 'stop' && HUNG_UP}
      >
        <Icon name={icon} tone={tone} size={28} />
      </View>
      <Words kind="label" tone="onHeader" className="text-center">
        {label}
      </Words>
    </Tappable>
  );
}
