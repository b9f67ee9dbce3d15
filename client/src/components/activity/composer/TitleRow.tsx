import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { RoundButton } from '@/components/shared/RoundButton';
import { FONTS } from '@/constants/theme';
import { useSession } from '@/context/session';
import { usePalette } from '@/hooks/usePalette';
import { useShortScreen } from '@/hooks/useShortScreen';
import { FieldError } from './Caution';

/** The form's heading is its title field. */
export function TitleRow({ title, error }: { title: string; error?: string }): ReactElement {
  const { t } = useTranslation();
  const { composer } = useSession();
  const { ink, muted } = usePalette();
  const input = useRef<TextInput>(null);
  const fontSize = useShortScreen() ? 22 : 26;
  return (
    <View>
      <View className="flex-row items-center">
        <TextInput
          ref={input}
          aria-label={t('activity.title')}
          placeholder={t('activity.newActivity')}
          placeholderTextColor={muted}
          returnKeyType="done"
          value={title}
          onChangeText={(typed) => composer.change({ title: typed })}
          style={{ flex: 1, minWidth: 0, minHeight: 48, padding: 0, fontFamily: FONTS.heading, fontSize, color: ink }}
        />
        <RoundButton kind="plain" icon="pencil" label={t('activity.rename')} onPress={() => input.current?.focus()} />
      </View>
      <FieldError message={error} />
    </View>
  );
}
