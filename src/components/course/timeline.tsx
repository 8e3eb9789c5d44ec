import type { Course, Stop } from '@kfan/core';
import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import BusFront from 'lucide-react-native/icons/bus-front';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Txt } from '@/components/ui/txt';
import { useCourse } from '@/hooks/use-course';
import { useFormat } from '@/hooks/use-format';
import { useGradualCount } from '@/hooks/use-gradual-count';
import { useNow } from '@/hooks/use-now';
import { progressAt, type Progress } from '@/lib/progress';
import { categoryText, legText } from '@/lib/stop-text';
import { StopCard, type StopSheet } from './stop-card';
import { NUMBER_SIZE, StopNumber } from './stop-number';

const RAIL_GAP = 8;

/** A step between stops, on the rail. */
const Step = memo(function Step({
  icon,
  text,
  korean,
}: {
  icon: LucideIcon;
  text: string;
  korean?: string;
}): ReactElement {
  return (
    <XStack items="center" gap={RAIL_GAP} py={6}>
      <View width={NUMBER_SIZE} height={NUMBER_SIZE} bg="$background" items="center" justify="center" shrink={0}>
        <Icon of={icon} color="muted" />
      </View>
      <Txt fontSize={13} lineHeight={18} color="$muted" flex={1}>
        {korean ? `${text}\n${korean}` : text}
      </Txt>
    </XStack>
  );
});

type Props = { course: Course; onOpen: (sheet: StopSheet, order: number) => void };

type StayProps = Pick<Stop, 'order' | 'names' | 'stayMin'> & Pick<Props, 'onOpen'>;

const StayButton = memo(function StayButton({ order, names, stayMin, onOpen }: StayProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const duration = format.duration(stayMin);
  return (
    <Button
      small
      tone="raised"
      icon={Timer}
      label={duration}
      spoken={`${t('stay.title', { name: format.name(names) })}: ${duration}`}
      onPress={() => onOpen('stay', order)}
    />
  );
});

type StopProps = Props & { stop: Stop; state?: Progress['state']; brief?: boolean };

/** It shows an edit ahead of the rest of the screen, as long as the stop is still the same place. */
function Arrival({ course, stop }: Pick<StopProps, 'course' | 'stop'>): ReactElement {
  const edited = useCourse(course.id).course?.stops[stop.order - 1];
  const { arrive, closed } = edited?.refId === stop.refId ? edited : stop;
  return (
    <Txt testID="arrive" kind="page" fontSize={20} lineHeight={26} color={closed ? '$warning' : '$color'}>
      {arrive}
    </Txt>
  );
}

function StopHeading({ course, stop, state, onOpen }: StopProps): ReactElement {
  const { t } = useTranslation();
  return (
    <XStack items="center" gap={RAIL_GAP} pb={4}>
      <StopNumber order={stop.order} kind={stop.kind} />
      <XStack flex={1} flexWrap="wrap" items="center" columnGap={8}>
        <Arrival course={course} stop={stop} />
        {state && (
          <Txt kind="tiny" bg="$accent" color="$onAccent" px={8} py={2} rounded={10} overflow="hidden">
            {t(`course.${state}`)}
          </Txt>
        )}
        <Txt kind="small" fontWeight="600" shrink={1} color={stop.kind === 'fanspot' ? '$accent' : '$muted'}>
          {categoryText(stop, t)}
        </Txt>
      </XStack>
      <StayButton order={stop.order} names={stop.names} stayMin={stop.stayMin} onOpen={onOpen} />
    </XStack>
  );
}

/** A stop, with the wait before it and the way on from it. */
const TimelineStop = memo(function TimelineStop({ course, stop, state, brief, onOpen }: StopProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const leg = legText(stop, course.stops[stop.order], t);
  return (
    <YStack testID="stop">
      {stop.waitMin > 0 && (
        <Step icon={Hourglass} text={t('course.wait', { duration: format.duration(stop.waitMin) })} />
      )}
      <StopHeading course={course} stop={stop} state={state} onOpen={onOpen} />
      <View ml={NUMBER_SIZE + RAIL_GAP} mb={4}>
        <StopCard course={course} stop={stop} brief={brief} onOpen={onOpen} />
      </View>
      {leg && !brief && <Step icon={stop.travelMode === 'walk' ? Footprints : BusFront} text={leg} />}
    </YStack>
  );
});

/** The day's stops, drawn from the top down. The children follow the last. */
export function Timeline({ course, onOpen, children }: PropsWithChildren<Props>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const progress = progressAt(course, useNow());
  const terminal = format.name(course.terminal.names);
  const koreanTerminal = format.korean(course.terminal.names);
  const drawn = useGradualCount(course.stops.length + 1);
  const whole = drawn > course.stops.length;

  return (
    <>
      <YStack testID="timeline" aria-busy={!whole}>
        <View position="absolute" t={20} b={20} l={NUMBER_SIZE / 2 - 1} width={2} bg="$line" />
        <Step
          icon={Flag}
          korean={koreanTerminal}
          text={t('course.fromTerminal', { duration: format.duration(course.fromTerminalMin), terminal })}
        />
        {course.stops.slice(0, Math.max(1, drawn)).map((stop) => (
          // By order, since it is quicker to change a swapped stop's card than to make another.
          <TimelineStop
            key={stop.order}
            course={course}
            stop={stop}
            state={progress?.order === stop.order ? progress.state : undefined}
            brief={drawn === 0}
            onOpen={onOpen}
          />
        ))}
        {whole && (
          <Step
            icon={Flag}
            korean={koreanTerminal}
            text={t('course.toTerminal', { duration: format.duration(course.toTerminalMin), terminal })}
          />
        )}
      </YStack>
      {whole && children}
    </>
  );
}
