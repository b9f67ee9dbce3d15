import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Button } from './Button';
import { Icon } from './Icon';
import { Words } from './Words';

const KINDS = {
  error: { surface: 'bg-dangerSoft', icon: 'alert-circle', tone: 'danger' },
  warning: { surface: 'bg-warnSoft', icon: 'warning', tone: 'ink' },
  note: { surface: 'bg-brandSoft', icon: 'information-circle', tone: 'brand' },
} as const;

interface Props {
  message: string;
  kind?: keyof typeof KINDS;
  action?: { label: string; onPress(): void };
}

export function Banner({ message, kind = 'error', action }: Props): ReactElement {
  const { surface, icon, tone } = KINDS[kind];
  useAnnouncement(kind === 'note' ? undefined : message);
  return (
    <View
      role={kind === 'note' ? 'status' : 'alert'}
      aria-live={kind === 'note' ? undefined : 'assertive'}
      className={`flex-row items-center gap-2 rounded-[14px] px-3 ${surface}`}
    >
      <Icon name={icon} tone={tone} />
      <Words maxFontSizeMultiplier={1.4} className="flex-1 py-3">
        {message}
      </Words>
      {action && <Button kind="plain" className="max-w-[40%]" {...action} />}
    </View>
  );
}
