import { SEARCH_LENGTH } from '@tds/contract';
import { createElement, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { FieldInput } from '@/components/shared/Field';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { FONTS } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

const INPUT = {
  flex: 1,
  minWidth: 0,
  minHeight: 46,
  fontSize: 16,
  fontFamily: FONTS.body,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;

interface Props extends TextInputProps {
  icon?: IconName;
  clearLabel?: string;
  onClear(): void;
}

export function SearchBox({ icon = 'search-outline', clearLabel, onClear, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  const { ink, muted } = usePalette();
  return (
    <View className="flex-1 flex-row items-center rounded-full border border-line bg-surface pl-3 shadow-md shadow-shade web:focus-within:border-brand">
      <Icon name={icon} tone="muted" size={21} />
      {createElement(use(FieldInput), {
        'aria-label': t('map.search.label'),
        placeholder: t('map.search.hint'),
        placeholderTextColor: muted,
        maxLength: SEARCH_LENGTH.max,
        maxFontSizeMultiplier: 1.3,
        autoCorrect: false,
        enterKeyHint: 'search',
        style: [INPUT, { color: ink, paddingLeft: 8, paddingRight: input.value ? 0 : 12 }],
        ...input,
      })}
      {input.value !== '' && (
        <Tappable
          role="button"
          aria-label={clearLabel ?? t('map.search.clear')}
          onPress={() => onClear()}
          className="-m-px h-[48px] w-[48px] items-center justify-center active:opacity-70"
        >
          <Icon name="close-circle" tone="muted" />
        </Tappable>
      )}
    </View>
  );
}
