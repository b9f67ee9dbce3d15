import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';

const SIGNS = {
  road: 'trail-sign',
  map: 'add',
  chat: 'chatbubble-ellipses',
  friends: 'people',
  quiet: 'moon',
  signal: 'cloud-offline',
} as const;

export type EmptyDrawingName = keyof typeof SIGNS;

export function EmptyDrawing({ name, icon = SIGNS[name] }: { name: EmptyDrawingName; icon?: IconName }): ReactElement {
  return <Icon name={icon} tone="brand" size={36} />;
}
