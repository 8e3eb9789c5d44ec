import type { Course } from '@kfan/core';
import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Line, Notice } from '@/components/ui/notice';
import { useFormat } from '@/hooks/use-format';
import { lateArrival, missedLastBus } from '@/lib/bus-advice';

/** The stops that an edit has left closed. */
export function ClosedStops({ course }: { course: Course }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const names = course.stops.filter((stop) => stop.closed).map((stop) => format.name(stop.names));
  return names.length > 0 ? <Notice text={t('course.closedStops', { names: names.join(', ') })} /> : null;
}

type Props = { course: Course; onStartAt: (startTime: string) => void };

/** What would strand the fan, then what gave way in the plan, a line each. */
export function CourseNotes({ course, onStartAt }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [openedAt] = useState(() => new Date());
  const late = lateArrival(course, openedAt);
  const startTime = late?.startTime;
  const missed = missedLastBus(course);
  const lines = [
    ...course.leftOut.map(({ names, reason }) =>
      t(reason === 'closed' ? 'course.leftOutClosed' : 'course.leftOutNoRoom', { name: format.name(names) }),
    ),
    ...course.notes.map((note) => t(`notes.${note}`)),
  ];
  if (!late && !missed && !course.stops.some((stop) => stop.closed) && lines.length === 0) return null;

  const tooEarly = late && t('journey.tooEarly', { start: course.stops[0]?.arrive, arrival: late.arrival });
  return (
    <YStack gap={8}>
      {tooEarly && (
        <Notice text={startTime ? tooEarly : `${tooEarly} ${t('journey.nightBefore')}`}>
          {startTime && (
            <Button
              small
              tone="raised"
              label={t('journey.startAt', { time: startTime })}
              onPress={() => onStartAt(startTime)}
            />
          )}
        </Notice>
      )}
      {missed && <Notice text={t('journey.missLastBus', missed)} />}
      <ClosedStops course={course} />
      {lines.map((text) => (
        <Line key={text} text={text} />
      ))}
    </YStack>
  );
}
