import type { ReactElement } from 'react';
import { FONTS, NIGHT } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import type { TimeFieldProps } from './TimeField';

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const palette = usePalette();
  const { ink, well, outline } = palette;
  const colorScheme = palette === NIGHT ? 'dark' : 'light';
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        minHeight: 48,
        padding: '0 12px',
        borderRadius: 14,
        border: `1px solid ${outline}`,
        fontSize: 16,
        fontFamily: FONTS.body,
        color: ink,
        background: well,
        colorScheme,
      }}
    />
  );
}
