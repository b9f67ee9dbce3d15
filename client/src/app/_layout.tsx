import '../../global.css';
import '@/locales';
import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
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

export default function RootRoute(): ReactElement {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const palette = usePalette();
  useEffect(() => {
    void restoreSession();
    return refreshOnReturn();
  }, []);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.ground }}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <ThemeProvider value={palette === NIGHT ? DarkTheme : DefaultTheme}>
          <StatusBar style="light" />
          {(fontsLoaded || fontError) && <Screens />}
          <Overlays />
        </ThemeProvider>
      </PersistQueryClientProvider>
    </GestureHandlerRootView>
  );
}
