import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Words } from './Words';

const KINDS = {
  error: { surface: 'bg-dangerSoft', icon: 'alert-circle' },
  warning: { surface: 'bg-warnSoft', icon: 'warning' },
  note: { surface: 'bg-brandSoft', icon: 'information-circle' },
} as const;

interface Props {
  message: string;
  kind?: keyof typeof KINDS;
  action?: { label: string; onPress(): void };
}

export function Banner({ message, kind = 'error', action }: Props): ReactElement {
  const { surface, icon } = KINDS[kind];
  return (
    <View
      role={kind === 'note' ? 'status' : 'alert'}
      className={`flex-row items-center gap-2 rounded-xl px-3 ${surface}`}
    >
      <Icon name={icon} />
      <Words className="flex-1 py-3">{message}</Words>
      {action && <Button kind="plain" className="max-w-[40%]" {...action} />}
    </View>
  );
}
