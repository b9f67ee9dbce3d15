import { countCharacters } from '@tds/contract';
import { createContext, createElement, use, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { FONTS } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { Words } from './Words';

/** What a field types into. A sheet has its own kind, which takes no classes. */
export const FieldInput = createContext<ComponentType<TextInputProps>>(TextInput);

interface Props extends TextInputProps {
  label: string;
  value: string;
  error?: string;
  /** Shows a counter. Typing past it is allowed, so that pasted text is never cut. */
  max?: number;
}

export function Field({ label, error, max, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const count = countCharacters(input.value);
  const style = {
    minHeight: input.multiline ? 96 : 48,
    padding: 12,
    borderRadius: 12,
    fontSize: 16,
    fontFamily: FONTS.body,
    color: palette.ink,
  };
  return (
    <View className="gap-2">
      <View className="flex-row items-end justify-between gap-2">
        <Words kind="strong" className="shrink">
          {label}
        </Words>
        {max !== undefined && (
          <Words kind="caption" tone={count > max ? 'danger' : 'muted'}>
            {t('common.counter', { count, max })}
          </Words>
        )}
      </View>
      <View className={`rounded-xl border bg-surface ${error ? 'border-danger' : 'border-outline'}`}>
        {createElement(use(FieldInput), {
          'aria-label': label,
          placeholderTextColor: palette.muted,
          textAlignVertical: input.multiline ? 'top' : 'center',
          style,
          ...input,
        })}
      </View>
      {error && (
        <Words role="alert" kind="label" tone="danger">
          {error}
        </Words>
      )}
    </View>
  );
}
