import type { Names } from '@kfan/core';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { Txt } from '@/components/ui/txt';
import { useFormat } from '@/hooks/use-format';

/** A place's name, with the Korean one under it to match against signs. */
export function PlaceName({ names, kind = 'row' }: { names: Names; kind?: 'row' | 'heading' }): ReactElement {
  const format = useFormat();
  const korean = format.korean(names);
  return (
    <YStack shrink={1}>
      <Txt testID="place-name" kind={kind}>
        {format.name(names)}
      </Txt>
      {korean && <Txt kind="small">{korean}</Txt>}
    </YStack>
  );
}
