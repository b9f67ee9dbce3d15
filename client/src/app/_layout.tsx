import '../../global.css';
import '@/locales';
import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Overlays } from '@/components/shell/Overlays';
import { Screens } from '@/components/shell/Screens';
import { FONT_FILES } from '@/constants/fonts';
import { NIGHT } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { persistOptions, queryClient, refreshOnReturn } from '@/services/queries';
import { restoreSession } from '@/services/session';

// The router would lift the splash screen before the fonts are there, and show an empty one.
void preventAutoHideAsync();

export default function RootRoute(): ReactElement {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const drawable = fontsLoaded || Boolean(fontError);
  const palette = usePalette();
  useEffect(() => void (drawable && hideAsync()), [drawable]);
  useEffect(() => {
    void restoreSession();
    return refreshOnReturn();
  }, []);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.ground }}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <ThemeProvider value={palette === NIGHT ? DarkTheme : DefaultTheme}>
          <StatusBar style="light" />
          {drawable && <Screens />}
          <Overlays />
        </ThemeProvider>
      </PersistQueryClientProvider>
    </GestureHandlerRootView>
  );
}
