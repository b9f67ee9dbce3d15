import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Pick<TappableProps, 'action'> {
  children: ReactNode;
  onPress?(): void;
  /** For a row of a long list. */
  tight?: boolean;
  className?: string;
}

export function Card({ children, onPress, action, tight, className = '' }: Props): ReactElement {
  const look = `gap-3 rounded-2xl border border-line bg-surface shadow-sm shadow-shade ${tight ? 'p-3' : 'p-4'} ${className}`;
  if (!onPress) return <View className={look}>{children}</View>;
  return (
    <Tappable role="button" action={action} onPress={() => onPress()} className={`${look} active:opacity-70`}>
      {children}
    </Tappable>
  );
}
