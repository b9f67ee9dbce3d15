import type { ReactElement } from 'react';
import { Platform, Text, type TextProps } from 'react-native';
import type { ColourRole } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

/** `growth` is how far each follows the system's text size. Headings are large already, so they follow it less. */
const KINDS = {
  display: { font: 'font-heading', size: 36, line: 42, growth: 1.3 },
  title: { font: 'font-heading', size: 26, line: 34, growth: 1.4 },
  heading: { font: 'font-heading', size: 20, line: 27, growth: 1.7 },
  name: { font: 'font-heading', size: 18, line: 24, growth: 1.8 },
  large: { font: 'font-strong', size: 18, line: 24, growth: 1.8 },
  body: { font: 'font-body', size: 16, line: 24, growth: 2 },
  strong: { font: 'font-strong', size: 16, line: 24, growth: 2 },
  caption: { font: 'font-body', size: 13, line: 18, growth: 2 },
  label: { font: 'font-strong', size: 13, line: 18, growth: 2 },
};

export interface WordsProps extends TextProps {
  kind?: keyof typeof KINDS;
  tone?: ColourRole;
  /** For a colour of the theme that has no role, such as a category's. */
  colour?: string;
}

/** A phone scales points by itself. A browser's text size reaches only `rem`, and it ignores `maxFontSizeMultiplier`. */
export function scalable(points: number, growth: number): number {
  return Platform.OS === 'web' ? (`min(${points / 16}rem, ${points * growth}px)` as never) : points;
}

export function Words({
  kind = 'body',
  tone = 'ink',
  colour,
  className = '',
  style,
  ...rest
}: WordsProps): ReactElement {
  const palette = usePalette();
  const { font, size, line, growth } = KINDS[kind];
  const most = rest.allowFontScaling === false ? 1 : (rest.maxFontSizeMultiplier ?? growth);
  const role = kind === 'display' || kind === 'title' || kind === 'heading' ? 'heading' : undefined;
  // A browser breaks a long word only where the text may be narrower than that word.
  return (
    <Text
      role={role}
      className={`web:min-w-0 web:max-w-full ${font} ${className}`}
      style={[
        { color: colour ?? palette[tone], fontSize: scalable(size, most), lineHeight: scalable(line, most) },
        style,
      ]}
      {...rest}
      maxFontSizeMultiplier={most}
    />
  );
}
