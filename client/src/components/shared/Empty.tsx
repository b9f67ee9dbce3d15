import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Words } from './Words';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress(): void };
}

export function Empty({ icon, title, hint, action }: Props): ReactElement {
  return (
    <View className="items-center gap-3 px-6 py-6">
      <View className="h-20 w-20 items-center justify-center rounded-full bg-brandSoft">
        <Icon name={icon} tone="brand" size={36} />
      </View>
      <Words kind="heading" className="text-center">
        {title}
      </Words>
      {hint && (
        <Words tone="muted" className="text-center">
          {hint}
        </Words>
      )}
      {action && <Button className="mt-1 min-w-[60%]" {...action} />}
    </View>
  );
}
