import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Words } from '@/components/shared/Words';

export function Greeting({ message }: { message: string }): ReactElement {
  return (
    <View className="items-center gap-4 py-4">
      <Image
        aria-hidden
        alt=""
        source={require('../../../assets/icon.png')}
        style={{ width: 128, height: 128, borderRadius: 32 }}
      />
      <Words kind="heading" className="text-center">
        {message}
      </Words>
    </View>
  );
}
