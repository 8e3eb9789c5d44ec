import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { WelcomeScreen } from '@/components/settings/welcome-screen';
import { useUpkeep } from '@/hooks/use-upkeep';
import { useSettings } from '@/store/use-settings';
import { CrashScreen } from './dead-ends';

/** The stack of screens, once the fan has chosen a language. A link that opened the app then opens as it was. */
export function Screens(): ReactElement {
  const chosen = useSettings((settings) => settings.language !== null);
  useUpkeep();
  if (!chosen) return <WelcomeScreen />;
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: 'ios_from_right' }}
      unstable_screenErrorBoundary={CrashScreen}
    />
  );
}
