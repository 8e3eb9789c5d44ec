import { useTheme, View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorName } from '@/tamagui.config';

type Props = { of: LucideIcon; size?: number; color?: ColorName };

/** A decorative icon in a theme colour. */
export function Icon({ of: Glyph, size = 18, color = 'color' }: Props): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden shrink={0}>
      <Glyph size={size} color={theme[color].val} />
    </View>
  );
}
