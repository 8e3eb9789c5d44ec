import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { TamaguiProvider } from '@tamagui/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Toaster } from 'sonner-native';
import { useAppearance } from '@/hooks/use-appearance';
import { i18n } from '@/locales';
import { queryClient } from '@/services';
import config from '@/tamagui.config';

const TOAST_OFFSET = 96;

export function Providers({ children }: PropsWithChildren): ReactElement {
  const scheme = useAppearance();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = { ...base, colors: { ...base.colors, background: config.themes[scheme].background.val } };
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <TamaguiProvider config={config} defaultTheme={scheme}>
            <ThemeProvider value={navigationTheme}>
              <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
              <TrueSheetProvider>{children}</TrueSheetProvider>
              <Toaster theme={scheme} position="bottom-center" offset={TOAST_OFFSET} />
            </ThemeProvider>
          </TamaguiProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
