import { changeStay, dayTotals, MAX_STAY_MIN, MIN_STAY_MIN, type Course, type Stop } from '@kfan/core';
import { XStack, YStack } from '@tamagui/stacks';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RoundButton } from '@/components/ui/button';
import { Txt } from '@/components/ui/txt';
import { updateCourse } from '@/hooks/use-course';
import { useFormat } from '@/hooks/use-format';
import { leaveTime } from '@/lib/stop-text';
import { ClosedStops } from './course-notes';

const STEP_MIN = 15;

export function StayEditor({ course, stop, onDone }: { course: Course; stop: Stop; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const step = (minutes: number): boolean => updateCourse(changeStay(course, stop.order, stop.stayMin + minutes));
  return (
    <>
      <XStack items="center" px={12} gap={8}>
        <RoundButton
          icon={Minus}
          tone="soft"
          label={t('stay.less')}
          disabled={stop.stayMin <= MIN_STAY_MIN}
          onPress={() => step(-STEP_MIN)}
        />
        <YStack flex={1} aria-live="polite">
          <Txt kind="display" text="center">
            {format.duration(stop.stayMin)}
          </Txt>
          <Txt color="$muted" text="center">{`${stop.arrive} – ${leaveTime(stop)}`}</Txt>
        </YStack>
        <RoundButton
          icon={Plus}
          tone="soft"
          label={t('stay.more')}
          disabled={stop.stayMin >= MAX_STAY_MIN}
          onPress={() => step(STEP_MIN)}
        />
      </XStack>
      <Txt text="center">{t('stay.dayEnds', { time: dayTotals(course).endTime })}</Txt>
      <ClosedStops course={course} />
      <Button label={t('stay.done')} onPress={onDone} />
    </>
  );
}
