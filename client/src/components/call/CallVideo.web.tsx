import { useEffect, useRef, type ReactElement } from 'react';
import type { CallVideoProps } from './CallVideo';

/** Silent, since the sound goes on while the Call screen is hidden and so is played elsewhere. */
export function CallVideo({ stream, own }: CallVideoProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = stream;
  }, [stream]);
  const look = `absolute h-full w-full object-cover ${own ? '-scale-x-100' : ''}`;
  return <video ref={video} aria-hidden autoPlay muted playsInline className={look} />;
}
