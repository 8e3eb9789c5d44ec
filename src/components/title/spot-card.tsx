import { bundledPhotos, type FanSpot } from '@kfan/core';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { Cautions } from '@/components/course/cautions';
import { PhotoStrip } from '@/components/course/photo-strip';
import { PlaceName } from '@/components/course/place-name';
import { Panel } from '@/components/ui/panel';
import { Txt } from '@/components/ui/txt';
import { useFormat } from '@/hooks/use-format';

export function SpotCard({ spot }: { spot: FanSpot }): ReactElement {
  const format = useFormat();
  return (
    <Panel overflow="hidden">
      <PhotoStrip place={{ refId: spot.id, kind: 'fanspot', names: spot.names, photos: bundledPhotos(spot) }} />
      <YStack p={14} gap={6}>
        <PlaceName names={spot.names} />
        <Txt>{format.text(spot.note)}</Txt>
        <Cautions cautions={spot.cautions} />
      </YStack>
    </Panel>
  );
}
