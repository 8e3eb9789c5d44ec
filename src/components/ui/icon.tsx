import { useTheme } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorName } from '@/tamagui.config';

type Props = { of: LucideIcon; size?: number; color?: ColorName; marginTop?: number };

/** A decorative icon in a theme colour. */
export function Icon({ of: Glyph, size = 18, color = 'color', marginTop }: Props): ReactElement {
  const theme = useTheme();
  return <Glyph size={size} color={theme[color].val} style={{ flexShrink: 0, marginTop }} />;
}
