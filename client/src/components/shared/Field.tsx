import { countCharacters } from '@tds/contract';
import { createContext, createElement, use, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FONTS } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { Announce } from './Announce';
import { Icon, type IconName } from './Icon';
import { scalable, Words } from './Words';

/** What a field types into. A sheet has its own kind, which takes no classes. */
export const FieldInput = createContext<ComponentType<TextInputProps>>(TextInput);

const GROWTH = 2;

interface Props extends TextInputProps {
  label: string;
  value: string;
  icon?: IconName;
  /** Shows the label inside the empty field, in place of above it. */
  hideLabel?: boolean;
  error?: string;
  /** Shows a counter. Typing past it is allowed, so that pasted text is never cut. */
  max?: number;
}

export function Field({ label, icon, hideLabel, error, max, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const count = countCharacters(input.value);
  const style = {
    minHeight: input.multiline ? 96 : 50,
    padding: 12,
    paddingLeft: icon ? 44 : 12,
    borderRadius: 13,
    fontSize: scalable(16, GROWTH),
    fontFamily: FONTS.body,
    color: palette.ink,
  };
  return (
    <View className="gap-2">
      {!hideLabel && (
        <View className="flex-row items-end justify-between gap-2">
          <Words kind="strong" className="shrink">
            {label}
          </Words>
          {max !== undefined && (
            <Words kind="caption" className="shrink-0" tone={count > max ? 'danger' : 'muted'}>
              {t('common.counter', { count, max })}
            </Words>
          )}
        </View>
      )}
      <View className={`justify-center rounded-[14px] border bg-well ${error ? 'border-danger' : 'border-outline'}`}>
        {icon && (
          <View pointerEvents="none" className="absolute left-3.5">
            <Icon name={icon} tone="muted" />
          </View>
        )}
        {createElement(use(FieldInput), {
          'aria-label': label,
          placeholder: hideLabel ? label : undefined,
          placeholderTextColor: palette.muted,
          textAlignVertical: input.multiline ? 'top' : 'center',
          maxFontSizeMultiplier: GROWTH,
          style,
          ...input,
        })}
      </View>
      {error && (
        <Announce role="alert" kind="label" tone="danger">
          {error}
        </Announce>
      )}
    </View>
  );
}
