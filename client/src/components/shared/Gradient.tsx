import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const ENDS = { diagonal: { x: 1, y: 1 }, across: { x: 1, y: 0 }, down: { x: 0, y: 1 } };

interface Props extends ViewProps {
  colours: readonly [string, string, ...string[]];
  direction?: keyof typeof ENDS;
}

/** A view with a gradient for its ground. It clips, so a shadow belongs on a view around it. */
export function Gradient({ colours, direction = 'diagonal', className = '', children, ...view }: Props): ReactElement {
  return (
    <View className={`overflow-hidden ${className}`} {...view}>
      <LinearGradient colors={colours} start={{ x: 0, y: 0 }} end={ENDS[direction]} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}
