import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface Props {
  children: ReactNode;
  onPress?(): void;
  className?: string;
}

export function Card({ children, onPress, className = '' }: Props): ReactElement {
  const look = `gap-3 rounded-2xl bg-surface p-4 shadow-md shadow-shade ${className}`;
  if (!onPress) return <View className={look}>{children}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${look} active:opacity-70`}>
      {children}
    </Pressable>
  );
}
