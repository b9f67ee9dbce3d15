import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Semi } from '@/components/shared/Semi';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';

interface Props {
  icon: IconName | 'semi';
  title: string;
  detail?: string;
  label?: string;
  className?: string;
  disabled?: boolean;
  onPress(): void;
}

export function PlaceRow({
  icon,
  title,
  detail,
  label = title,
  className = '',
  disabled,
  onPress,
}: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center gap-3 py-1.5 active:opacity-70 ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      <View className="h-11 w-11 items-center justify-center rounded-full bg-brandSoft">
        {icon === 'semi' ? <Semi width={30} tone="brand" /> : <Icon name={icon} tone="brand" />}
      </View>
      <View className="flex-1">
        <Words kind="strong">{title}</Words>
        {detail && (
          <Words kind="caption" tone="muted">
            {detail}
          </Words>
        )}
      </View>
    </Tappable>
  );
}
