import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Words } from './Words';

const SURFACES = { plain: 'bg-sunken', common: 'bg-common', live: 'bg-live', info: 'bg-info' };

export function Tag({ label, kind = 'plain' }: { label: string; kind?: keyof typeof SURFACES }): ReactElement {
  return (
    <View className={`self-start rounded-full px-2.5 py-1 ${SURFACES[kind]}`}>
      <Words kind="label" tone={kind === 'plain' ? 'muted' : 'onAccent'}>
        {label}
      </Words>
    </View>
  );
}
