import type { Device } from './device';

export const signal: Pick<Device, 'hasSignal' | 'onSignal'> = {
  hasSignal: () => navigator.onLine,
  onSignal(listener) {
    const tell = (): void => listener(navigator.onLine);
    for (const event of ['online', 'offline']) addEventListener(event, tell);
    return () => ['online', 'offline'].forEach((event) => removeEventListener(event, tell));
  },
};
