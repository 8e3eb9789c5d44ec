import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

/** In a browser, where a screen behind another is hidden and has no size, the children are not redrawn until it is back. */
export function FrozenBehind({ children }: PropsWithChildren): ReactElement {
  const focused = useIsFocused();
  return <Freeze freeze={Platform.OS === 'web' && !focused}>{children}</Freeze>;
}
