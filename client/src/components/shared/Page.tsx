import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { usePalette } from '@/hooks/usePalette';
import { FormScroll } from './FormScroll';
import { Header, type HeaderProps } from './Header';
import { KeyboardRoom } from './KeyboardRoom';

export interface PageProps extends HeaderProps {
  back?: boolean;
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

export function Page({ back = true, footer, wide, children, ...header }: PageProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const homeBar = useKeyboardOpen() ? 0 : insets.bottom;
  return (
    <KeyboardRoom style={{ flex: 1, backgroundColor: palette.ground }}>
      <Header {...header} onBack={back ? goBack : undefined} />
      <View className={`w-full flex-1 self-center ${wide ? '' : 'max-w-phone'}`}>{children}</View>
      {footer && (
        <View
          className="w-full max-w-phone gap-2 self-center border-t border-line px-4 pt-3"
          style={{ paddingBottom: homeBar + 12 }}
        >
          {footer}
        </View>
      )}
    </KeyboardRoom>
  );
}

/** Padded, scrolling content for a page. */
export function Scroll({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    // A keyboard has to reach it, to scroll content that has no control.
    <FormScroll tabIndex={Platform.OS === 'web' ? 0 : undefined}>
      <View className="gap-4 p-4" style={{ marginBottom: bottom }}>
        {children}
      </View>
    </FormScroll>
  );
}
