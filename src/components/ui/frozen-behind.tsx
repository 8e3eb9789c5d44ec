import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

/** A browser hides a screen that is behind another. The children are then not redrawn until it is back. */
export function FrozenBehind({ children }: PropsWithChildren): ReactElement {
  const focused = useIsFocused();
  return <Freeze freeze={Platform.OS === 'web' && !focused}>{children}</Freeze>;
}
