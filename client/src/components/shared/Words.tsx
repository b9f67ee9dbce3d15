import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColourRole } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

const KINDS = {
  title: 'font-heading text-[26px] leading-[34px]',
  heading: 'font-heading text-xl',
  name: 'font-heading text-lg leading-6',
  body: 'font-body text-base',
  strong: 'font-strong text-base',
  caption: 'font-body text-[13px] leading-[18px]',
  label: 'font-strong text-[13px] leading-[18px]',
};

interface Props extends TextProps {
  kind?: keyof typeof KINDS;
  tone?: ColourRole;
}

export function Words({ kind = 'body', tone = 'ink', className = '', style, ...rest }: Props): ReactElement {
  const role = kind === 'title' || kind === 'heading' ? 'heading' : undefined;
  return (
    <Text
      role={role}
      className={`min-w-0 ${KINDS[kind]} ${className}`}
      style={[{ color: usePalette()[tone] }, style]}
      {...rest}
    />
  );
}
