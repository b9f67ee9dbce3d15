import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColourRole } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

const KINDS = {
  title: 'font-heading text-[1.625rem] leading-[2.125rem]',
  heading: 'font-heading text-xl',
  name: 'font-heading text-lg leading-6',
  body: 'font-body text-base',
  strong: 'font-strong text-base',
  caption: 'font-body text-[0.8125rem] leading-[1.125rem]',
  label: 'font-strong text-[0.8125rem] leading-[1.125rem]',
};

interface Props extends TextProps {
  kind?: keyof typeof KINDS;
  tone?: ColourRole;
}

export function Words({ kind = 'body', tone = 'ink', className = '', style, ...rest }: Props): ReactElement {
  const role = kind === 'title' || kind === 'heading' ? 'heading' : undefined;
  // A browser breaks a long word only where the text may be narrower than that word.
  return (
    <Text
      role={role}
      className={`web:min-w-0 web:max-w-full ${KINDS[kind]} ${className}`}
      style={[{ color: usePalette()[tone] }, style]}
      {...rest}
    />
  );
}
