import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Words } from '@/components/shared/Words';

export function Greeting({ message }: { message: string }): ReactElement {
  return (
    <View className="items-center gap-3">
      <Image
        aria-hidden
        alt=""
        source={require('../../../assets/icon.png')}
        style={{ width: 88, height: 88, borderRadius: 22 }}
      />
      <Words kind="heading" className="text-center">
        {message}
      </Words>
    </View>
  );
}
