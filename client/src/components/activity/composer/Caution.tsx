import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Announce } from '@/components/shared/Announce';

const SURFACES = { error: 'bg-dangerSoft', warning: 'bg-warnSoft', note: 'bg-brandSoft' };

/** Lower than a banner, for places that do not scroll. */
export function Caution({ kind, message }: { kind: keyof typeof SURFACES; message: string }): ReactElement {
  return (
    <View role={kind === 'note' ? 'status' : 'alert'} className={`rounded-xl px-3 py-1.5 ${SURFACES[kind]}`}>
      <Announce kind={kind === 'note' ? 'caption' : 'label'} maxFontSizeMultiplier={1.5}>
        {message}
      </Announce>
    </View>
  );
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <Announce role="alert" kind="label" tone="danger">
      {message}
    </Announce>
  );
}
