import type { ReactElement } from 'react';
import { View } from 'react-native';
import { vibrate } from '@/services/haptics';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  onPress(): void;
  /** A link opens another screen. A switch or a radio shows `checked`. */
  role?: 'link' | 'switch' | 'radio';
  checked?: boolean;
  count?: number;
}

function Mark({ role, checked }: Pick<Props, 'role' | 'checked'>): ReactElement {
  if (role === 'link') return <Icon name="chevron-forward" tone="muted" />;
  if (role === 'radio') return <Icon name={checked ? 'radio-button-on' : 'radio-button-off'} tone="brand" size={26} />;
  return (
    <View className={`w-12 rounded-full p-1 ${checked ? 'items-end bg-brand' : 'items-start bg-outline'}`}>
      <View className="h-5 w-5 rounded-full bg-surface" />
    </View>
  );
}

export function SettingRow({ icon, title, detail, onPress, role = 'link', checked, count = 0 }: Props): ReactElement {
  const chosen = role === 'radio' && checked;
  function press(): void {
    if (role !== 'link') vibrate('choice');
    onPress();
  }
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      onPress={press}
      className="min-h-12 flex-row items-center gap-3 py-0.5 active:opacity-70"
    >
      <View className={`h-10 w-10 items-center justify-center rounded-full ${chosen ? 'bg-chosen' : 'bg-brandSoft'}`}>
        <Icon name={icon} tone={chosen ? 'onChosen' : 'brand'} />
      </View>
      <View className="flex-1">
        <Words kind="strong">{title}</Words>
        {detail && (
          <Words kind="caption" tone="muted">
            {detail}
          </Words>
        )}
      </View>
      <Badge count={count} />
      <Mark role={role} checked={checked} />
    </Tappable>
  );
}
