import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Pick<TappableProps, 'action'> {
  children: ReactNode;
  onPress?(): void;
  className?: string;
}

export function Card({ children, onPress, action, className = '' }: Props): ReactElement {
  const look = `gap-3 rounded-2xl bg-surface p-4 shadow-md shadow-shade ${className}`;
  if (!onPress) return <View className={look}>{children}</View>;
  return (
    <Tappable role="button" action={action} onPress={() => onPress()} className={`${look} active:opacity-70`}>
      {children}
    </Tappable>
  );
}
