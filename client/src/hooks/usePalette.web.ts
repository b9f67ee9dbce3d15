import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { DAY, NIGHT, type Palette } from '@/constants/theme';

// Chromium drops the change event of a query that was read since the change, so this one is read only once.
const night = window.matchMedia('(prefers-color-scheme: dark)');
const palette = createStore(() => (night.matches ? NIGHT : DAY));
night.addEventListener('change', ({ matches }) => palette.setState(matches ? NIGHT : DAY, true));

export function usePalette(): Palette {
  return useStore(palette);
}
