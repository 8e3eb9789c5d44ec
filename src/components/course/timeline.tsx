import type { Course, Stop } from '@kfan/core';
import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import BusFront from 'lucide-react-native/icons/bus-front';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Txt } from '@/components/ui/txt';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { progressAt, type Progress } from '@/lib/progress';
import { categoryText, legText } from '@/lib/stop-text';
import type { PhotoFiles } from './photo-strip';
import { StopCard, type StopSheet } from './stop-card';
import { NUMBER_SIZE, StopNumber } from './stop-number';

const RAIL_GAP = 8;

/** A step between stops, on the rail. */
function Step({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <XStack items="center" gap={RAIL_GAP} py={6}>
      <View width={NUMBER_SIZE} height={NUMBER_SIZE} bg="$background" items="center" justify="center" shrink={0}>
        <Icon of={icon} color="muted" />
      </View>
      <Txt fontSize={13} lineHeight={18} color="$muted" flex={1}>
        {text}
      </Txt>
    </XStack>
  );
}

type HeadingProps = { stop: Stop; state?: Progress['state']; onStay: () => void };

function StopHeading({ stop, state, onStay }: HeadingProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const duration = format.duration(stop.stayMin);
  return (
    <XStack items="center" gap={RAIL_GAP} pb={4}>
      <StopNumber stop={stop} />
      <XStack flex={1} flexWrap="wrap" items="center" columnGap={8}>
        <Txt testID="arrive" kind="page" fontSize={20} lineHeight={26} color={stop.closed ? '$warning' : '$color'}>
          {stop.arrive}
        </Txt>
        {state && (
          <Txt kind="tiny" bg="$accent" color="$onAccent" px={8} py={2} rounded={10} overflow="hidden">
            {t(`course.${state}`)}
          </Txt>
        )}
        <Txt kind="small" fontWeight="600" shrink={1} color={stop.kind === 'fanspot' ? '$accent' : '$muted'}>
          {categoryText(stop, t)}
        </Txt>
      </XStack>
      <Button
        small
        tone="raised"
        icon={Timer}
        label={duration}
        spoken={`${t('stay.title', { name: format.name(stop.names) })}: ${duration}`}
        onPress={onStay}
      />
    </XStack>
  );
}

type Props = { course: Course; photoFiles: PhotoFiles; onOpen: (sheet: StopSheet, order: number) => void };

export function Timeline({ course, photoFiles, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const progress = progressAt(course, useNow());
  const terminal = format.name(course.terminal.names);

  return (
    <YStack testID="timeline">
      <View position="absolute" t={20} b={20} l={NUMBER_SIZE / 2 - 1} width={2} bg="$line" />
      <Step
        icon={Flag}
        text={t('course.fromTerminal', { duration: format.duration(course.fromTerminalMin), terminal })}
      />
      {course.stops.map((stop, index) => {
        const leg = legText(stop, course.stops[index + 1], t);
        return (
          <YStack key={stop.refId} testID="stop">
            {stop.waitMin > 0 && (
              <Step icon={Hourglass} text={t('course.wait', { duration: format.duration(stop.waitMin) })} />
            )}
            <StopHeading
              stop={stop}
              state={progress?.order === stop.order ? progress.state : undefined}
              onStay={() => onOpen('stay', stop.order)}
            />
            <View ml={NUMBER_SIZE + RAIL_GAP} mb={4}>
              <StopCard course={course} stop={stop} photoFiles={photoFiles} onOpen={onOpen} />
            </View>
            {leg && <Step icon={stop.travelMode === 'walk' ? Footprints : BusFront} text={leg} />}
          </YStack>
        );
      })}
      <Step icon={Flag} text={t('course.toTerminal', { duration: format.duration(course.toTerminalMin), terminal })} />
    </YStack>
  );
}
