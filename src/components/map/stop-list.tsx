import type { Stop } from '@kfan/core';
import { XStack, YStack } from '@tamagui/stacks';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { StopNumber } from '@/components/course/stop-number';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useFormat } from '@/hooks/use-format';
import { categoryText, legText } from '@/lib/stop-text';

type Props = { stops: Stop[]; selected?: number; onSelect: (order: number) => void };

/** The stops under the map. It scrolls to the one whose pin is open. */
export function StopList({ stops, selected, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const list = useRef<ScrollView>(null);
  const offsets = useRef(new Map<number, number>());

  useEffect(() => {
    if (selected !== undefined) list.current?.scrollTo({ y: offsets.current.get(selected) ?? 0 });
  }, [selected]);

  return (
    <ScrollView ref={list} nestedScrollEnabled contentContainerStyle={{ paddingHorizontal: 8, paddingBottom: 32 }}>
      {stops.map((stop, index) => (
        <Tap
          key={stop.refId}
          testID={stop.order === selected ? 'selected-stop' : undefined}
          onPress={() => onSelect(stop.order)}
          onLayout={({ nativeEvent }) => offsets.current.set(stop.order, nativeEvent.layout.y)}
        >
          <XStack
            items="center"
            gap={10}
            p={8}
            rounded={14}
            bg={stop.order === selected ? '$accentSoft' : 'transparent'}
          >
            <StopNumber order={stop.order} kind={stop.kind} />
            <Txt kind="heading">{stop.arrive}</Txt>
            <YStack flex={1}>
              <Txt kind="row">{format.name(stop.names)}</Txt>
              <Txt kind="small">
                {[categoryText(stop, t), legText(stop, stops[index + 1], t)].filter(Boolean).join(' → ')}
              </Txt>
            </YStack>
          </XStack>
        </Tap>
      ))}
    </ScrollView>
  );
}
