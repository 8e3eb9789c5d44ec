import type { Course } from '@kfan/core';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/sheet';
import { updateCourse, useCourse } from '@/hooks/use-course';
import { useFormat } from '@/hooks/use-format';
import { DriverCard } from './driver-card';
import { StayEditor } from './stay-editor';
import type { StopSheet } from './stop-card';
import { SwapList } from './swap-list';

export type StopSheetsHandle = { open: (sheet: StopSheet, order: number) => void };

/** The sheets of a course's stops. They hold their own state, so that opening one does not redraw the timeline. */
export function StopSheets({ course: drawn, ref }: { course: Course; ref: Ref<StopSheetsHandle> }): ReactElement {
  const { course = drawn } = useCourse(drawn.id);
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState<StopSheet>();
  // The course as it was on opening: the swap list must not change under the fan's finger, or while it slides away.
  const [opened, setOpened] = useState({ course, order: 1 });
  useImperativeHandle(ref, () => ({
    open(sheet, order) {
      setShown(sheet);
      setOpened({ course, order });
    },
  }));

  const close = (): void => setShown(undefined);
  const stop = opened.course.stops[opened.order - 1];
  const liveStop = course.stops[opened.order - 1];
  const name = stop ? format.name(stop.names) : '';

  function swap(swapped: Course): void {
    updateCourse(swapped);
    close();
  }

  return (
    <>
      <Sheet open={shown === 'swap'} onClose={close} title={t('swap.title', { name })} height={0.86}>
        {stop && <SwapList course={opened.course} stop={stop} onPick={swap} />}
      </Sheet>
      <Sheet open={shown === 'address'} onClose={close} title={name} height={0.62}>
        {stop && <DriverCard place={stop} />}
      </Sheet>
      <Sheet open={shown === 'stay'} onClose={close} title={t('stay.title', { name })} height={0.45}>
        {liveStop && <StayEditor course={course} stop={liveStop} onDone={close} />}
      </Sheet>
    </>
  );
}
