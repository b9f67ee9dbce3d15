import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Words } from '@/components/shared/Words';

const SURFACES = { error: 'bg-dangerSoft', warning: 'bg-warnSoft', note: 'bg-brandSoft' };

/** Lower than a banner, for places that do not scroll. */
export function Caution({ kind, message }: { kind: keyof typeof SURFACES; message: string }): ReactElement {
  return (
    <View role={kind === 'note' ? 'status' : 'alert'} className={`rounded-xl px-3 py-1.5 ${SURFACES[kind]}`}>
      <Words kind={kind === 'note' ? 'caption' : 'label'}>{message}</Words>
    </View>
  );
}
