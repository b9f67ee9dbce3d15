import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColourRole } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

const KINDS = {
  display: 'font-heading text-[2.25rem] leading-[2.625rem]',
  title: 'font-heading text-[1.625rem] leading-[2.125rem]',
  heading: 'font-heading text-xl',
  name: 'font-heading text-lg leading-6',
  large: 'font-strong text-lg leading-6',
  body: 'font-body text-base',
  strong: 'font-strong text-base',
  caption: 'font-body text-[0.8125rem] leading-[1.125rem]',
  label: 'font-strong text-[0.8125rem] leading-[1.125rem]',
};

export interface WordsProps extends TextProps {
  kind?: keyof typeof KINDS;
  tone?: ColourRole;
  /** For a colour of the theme that has no role, such as a category's. */
  colour?: string;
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
  const role = kind === 'display' || kind === 'title' || kind === 'heading' ? 'heading' : undefined;
  // A browser breaks a long word only where the text may be narrower than that word.
  return (
    <Text
      role={role}
      className={`web:min-w-0 web:max-w-full ${KINDS[kind]} ${className}`}
      style={[{ color: colour ?? palette[tone] }, style]}
      {...rest}
    />
  );
}
