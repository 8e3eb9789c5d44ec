import { View } from '@tamagui/core';
import type { ReactElement } from 'react';
import { Txt } from './txt';

const CORNERS = {
  topLeft: { t: 0, l: 0, borderBottomRightRadius: 8 },
  topRight: { t: 0, r: 0, borderBottomLeftRadius: 8 },
  bottomLeft: { b: 0, l: 0, borderTopRightRadius: 8 },
} as const;

type Props = { corner: keyof typeof CORNERS; text: string; detail?: string };

/** A dark label in a corner of a photo or cover. */
export function CornerLabel({ corner, text, detail }: Props): ReactElement {
  return (
    <View position="absolute" {...CORNERS[corner]} maxW="100%" bg="$scrim" px={8} py={3}>
      <Txt kind="tiny" color="$onScrim" numberOfLines={2} maxFontSizeMultiplier={1.4}>
        {text}
      </Txt>
      {detail ? (
        <Txt kind="tiny" fontSize={10} fontWeight="400" color="$onScrim" maxFontSizeMultiplier={1.4}>
          {detail}
        </Txt>
      ) : null}
    </View>
  );
}
