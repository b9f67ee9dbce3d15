import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RTCView, type MediaStream as PhoneStream } from 'react-native-webrtc';

export interface CallVideoProps {
  stream: MediaStream;
  /** The driver's own picture: mirrored, and above the other on Android. */
  own?: boolean;
}

export function CallVideo({ stream, own = false }: CallVideoProps): ReactElement {
  const url = (stream as unknown as PhoneStream).toURL();
  return (
    <RTCView streamURL={url} mirror={own} zOrder={own ? 1 : 0} objectFit="cover" style={StyleSheet.absoluteFill} />
  );
}
