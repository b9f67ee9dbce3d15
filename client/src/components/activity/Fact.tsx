import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Words } from '@/components/shared/Words';

export function Fact({
  icon,
  text,
  notes = [],
}: {
  icon: IconName;
  text: string;
  notes?: (string | null)[];
}): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} tone="brand" />
      <View className="flex-1">
        <Words kind="strong">{text}</Words>
        {notes.map(
          (note) =>
            note && (
              <Words key={note} tone="muted" selectable>
                {note}
              </Words>
            ),
        )}
      </View>
    </View>
  );
}
