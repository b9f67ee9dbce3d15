import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';
import { RoundButton } from './RoundButton';
import { Words } from './Words';

export interface PageProps {
  title: string;
  subtitle?: string;
  back?: boolean;
  /** Round buttons at the right of the header. */
  actions?: ReactNode;
  /** Stays under the content, clear of the keyboard and the home bar. */
  footer?: ReactNode;
  /** Lets the content fill a wide window. */
  wide?: boolean;
  children: ReactNode;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Page({ title, subtitle, back = true, actions, footer, wide, children }: PageProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: palette.ground }}>
      <LinearGradient
        colors={[palette.headerFrom, palette.headerTo]}
        start={[0, 0]}
        end={[1, 1]}
        style={{ paddingTop: insets.top }}
      >
        <View className="min-h-[72px] w-full max-w-phone flex-row items-center gap-2 self-center px-4 py-2">
          {back && <RoundButton kind="header" icon="arrow-back" label={t('common.back')} onPress={goBack} />}
          <View className="flex-1">
            <Words kind={back ? 'heading' : 'title'} tone="onHeader" numberOfLines={2}>
              {title}
            </Words>
            {subtitle && (
              <Words kind="caption" tone="onHeader">
                {subtitle}
              </Words>
            )}
          </View>
          {actions}
        </View>
      </LinearGradient>
      <View className={`w-full flex-1 self-center ${wide ? '' : 'max-w-phone'}`}>{children}</View>
      {footer && (
        <View className="w-full max-w-phone gap-2 self-center px-4 pt-3" style={{ paddingBottom: insets.bottom + 12 }}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** Padded, scrolling content for a page. */
export function Scroll({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View className="gap-4 p-4" style={{ marginBottom: bottom }}>
        {children}
      </View>
    </ScrollView>
  );
}
