import type { Stop } from '@kfan/core';
import { View } from '@tamagui/core';
import type { ReactElement } from 'react';
import { Txt } from '@/components/ui/txt';

export const NUMBER_SIZE = 28;

type Props = Pick<Stop, 'order' | 'kind'> & { size?: number };

/** A stop's number, the same on the timeline and the map: pink for a fan spot. */
export function StopNumber({ order, kind, size = NUMBER_SIZE }: Props): ReactElement {
  const fanSpot = kind === 'fanspot';
  return (
    <View
      width={size}
      height={size}
      rounded={size / 2}
      bg={fanSpot ? '$accent' : '$color'}
      borderWidth={2}
      borderColor="$card"
      items="center"
      justify="center"
      shrink={0}
    >
      <Txt
        kind="row"
        fontSize={size * 0.46}
        fontWeight="700"
        color={fanSpot ? '$onAccent' : '$card'}
        allowFontScaling={false}
      >
        {order}
      </Txt>
    </View>
  );
}
