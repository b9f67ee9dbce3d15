import '../../global.css';
import '@/locales';
import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screens } from '@/components/shell/Screens';
import { FONT_FILES } from '@/constants/fonts';
import { NIGHT } from '@/constants/theme';
import { SessionProvider } from '@/context/session';
import { usePalette } from '@/hooks/usePalette';
import { useTimeHabits } from '@/hooks/useTimeHabits';

// The router would lift the splash screen before the fonts are there, and show an empty one.
void preventAutoHideAsync();

export default function RootRoute(): ReactElement {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const drawable = fontsLoaded || Boolean(fontError);
  const palette = usePalette();
  useTimeHabits();
  useEffect(() => void (drawable && hideAsync()), [drawable]);
  return (
    <View style={{ flex: 1, backgroundColor: palette.ground }}>
      <SessionProvider>
        <ThemeProvider value={palette === NIGHT ? DarkTheme : DefaultTheme}>
          <StatusBar style="light" />
          {drawable && <Screens />}
        </ThemeProvider>
      </SessionProvider>
    </View>
  );
}
