// CSS does this in a browser, which keeps Reanimated out of the first load.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { MOTION_MS } from '@/constants/theme';
import { BREATH, RISE_POINTS } from './motion-values';

// React Native for Web compiles keyframes only in a style sheet, and React Native's types lack them.
const motions = StyleSheet.create({
  rise: {
    animationKeyframes: [{ from: { opacity: 0, transform: `translateY(${RISE_POINTS}px)` } }],
    animationDuration: `${MOTION_MS}ms`,
  } as ViewStyle,
  breath: {
    animationKeyframes: [{ '50%': { opacity: BREATH.opacity } }],
    animationDuration: `${2 * BREATH.ms}ms`,
    animationIterationCount: 'infinite',
  } as ViewStyle,
});

export function useReducedMotion(): boolean {
  return window.matchMedia('(prefers-reduced-motion: reduce)').matches;
}

export function Rise({ style, children }: { style?: ViewStyle; children: ReactNode }): ReactElement {
  return <View style={[style, !useReducedMotion() && motions.rise]}>{children}</View>;
}

export function Breathe({ children }: { children: ReactNode }): ReactElement {
  return <View style={!useReducedMotion() && motions.breath}>{children}</View>;
}
