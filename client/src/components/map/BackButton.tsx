import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { takeBackButton } from '@/hooks/useBackButton';

/** While it is mounted on the screen in front, Android's Back undoes a step instead of leaving the tab. */
export function BackButton({ onPress }: { onPress(): void }): null {
  const focused = useIsFocused();
  const press = useEffectEvent(onPress);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- this version of the rule does not know effect events
  useEffect(() => (focused ? takeBackButton(() => press()) : undefined), [focused]);
  return null;
}
