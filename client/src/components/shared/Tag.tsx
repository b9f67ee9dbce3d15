import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

const KINDS = {
  plain: { surface: 'bg-sunken', tone: 'muted' },
  common: { surface: 'bg-commonSoft', tone: 'onCommonSoft' },
  live: { surface: 'bg-live', tone: 'onAccent' },
  info: { surface: 'bg-infoSoft', tone: 'ink' },
  danger: { surface: 'bg-dangerSoft', tone: 'danger' },
} as const;

interface Props {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
}

export function Tag({ label, kind = 'plain', icon }: Props): ReactElement {
  const { surface, tone } = KINDS[kind];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-full py-1 pr-2.5 ${icon ? 'pl-2' : 'pl-2.5'} ${surface}`}
    >
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <Words kind="label" tone={tone} className="shrink">
        {label}
      </Words>
    </View>
  );
}
