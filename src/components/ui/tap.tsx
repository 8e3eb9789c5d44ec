import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { TOUCH_SIZE } from '@/tamagui.config';

type Props = Omit<PressableProps, 'style'> & { style?: ViewStyle };

/** Anything that can be tapped: a thumb wide, dimmed while pressed or disabled. */
export function Tap({ style, disabled, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: 'center' },
        { opacity: disabled ? 0.45 : pressed ? 0.6 : 1 },
        style,
      ]}
      {...props}
    />
  );
}
