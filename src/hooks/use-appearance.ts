import { useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { useSettings } from '@/store/use-settings';

/** The theme in force. It also passes the fan's choices on to what we do not draw: pickers, the keyboard, the page. */
export function useAppearance(): 'light' | 'dark' {
  const theme = useSettings((settings) => settings.theme);
  const language = useSettings((settings) => settings.language);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? system : theme;

  useEffect(() => {
    if (Platform.OS === 'web') {
      document.documentElement.style.colorScheme = scheme;
      document.documentElement.lang = language ?? 'en';
    } else {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    }
  }, [theme, scheme, language]);

  return scheme;
}
