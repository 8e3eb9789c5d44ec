import { useTheme, useThemeName, View } from '@tamagui/core';
import { BlurView } from 'expo-blur';
import type { PropsWithChildren, ReactElement } from 'react';

/** A blurred pill. The wash over the blur keeps text readable over any cover, and on Android, which does not blur. */
export function Glass({ children }: PropsWithChildren): ReactElement {
  const tint = useThemeName() === 'dark' ? 'dark' : 'light';
  const theme = useTheme();
  const boxShadow = `0 1px 10px ${theme.shadowColor.val}`;
  return (
    <BlurView intensity={80} tint={tint} style={{ borderRadius: 32, overflow: 'hidden', boxShadow }}>
      <View bg="$glass">{children}</View>
    </BlurView>
  );
}
