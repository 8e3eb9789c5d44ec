import type { Course } from '@kfan/core';
import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MapIcon from 'lucide-react-native/icons/map';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingScreen } from '@/components/frame/dead-ends';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/failure-notice';
import { StackPage } from '@/components/ui/page';
import { ConfirmSheet } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';
import { useAMomentLater } from '@/hooks/use-a-moment-later';
import { latestCourse, saveCourse, useCourse } from '@/hooks/use-course';
import { useFormat } from '@/hooks/use-format';
import { useRate } from '@/hooks/use-rate';
import { useRecord } from '@/hooks/use-records';
import { useReplan } from '@/hooks/use-replan';
import { savedCourses } from '@/lib/saved-courses';
import { CourseNotes } from './course-notes';
import { CourseSummary } from './course-summary';
import { GettingThere } from './getting-there';
import { OfflineStatus } from './offline-status';
import { StopSheets, type StopSheetsHandle } from './stop-sheets';
import { Timeline } from './timeline';

function CourseScreen({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const replan = useReplan(course);
  const saved = useRecord(savedCourses, course.id);
  const isSaved = saved !== undefined;
  const rate = useRate(course.busStatus === 'found' || course.viaHub !== null) ?? saved?.rate ?? undefined;
  const sheets = useRef<StopSheetsHandle>(null);
  const [awaitingConsent, setAwaitingConsent] = useState<{ rebuild: () => void }>();
  const askIfSaved = (rebuild: () => void): void => (isSaved ? setAwaitingConsent({ rebuild }) : rebuild());

  function save(): void {
    // A reroll that answered now would replace the saved course unasked.
    replan.cancel();
    saveCourse(latestCourse(course.id) ?? course);
  }

  const footer = (
    <>
      {replan.error && <FailureNotice error={replan.error} onRetry={replan.retry} />}
      {saved && <OfflineStatus saved={saved} />}
      <XStack gap={8} flexWrap="wrap">
        <Button
          grow
          tone="quiet"
          icon={Shuffle}
          label={t('course.reroll')}
          busy={replan.pending}
          onPress={() => askIfSaved(replan.reroll)}
        />
        <Button
          grow
          tone={saved ? 'filled' : 'quiet'}
          icon={MapIcon}
          label={t('course.map')}
          onPress={() => router.push(`/course/${course.id}/map`)}
        />
        {!saved && <Button grow icon={Bookmark} label={t('course.save')} onPress={save} />}
      </XStack>
    </>
  );

  return (
    <StackPage title={format.text(course.titleNames)} footer={footer}>
      <CourseSummary course={course} rate={rate} />
      <CourseNotes course={course} onStartAt={(time) => askIfSaved(() => replan.startAt(time))} />
      <Timeline course={course} onOpen={(sheet, order) => sheets.current?.open(sheet, order)}>
        <Txt kind="small">{t('course.estimates')}</Txt>
        <GettingThere course={course} rate={rate} />
      </Timeline>
      <StopSheets ref={sheets} course={course} />
      <ConfirmSheet
        open={awaitingConsent !== undefined}
        onClose={() => setAwaitingConsent(undefined)}
        title={t('course.rerollTitle')}
        text={t('course.rerollText')}
        action={t('course.rerollAction')}
        onConfirm={() => awaitingConsent?.rebuild()}
      />
    </StackPage>
  );
}

/** An edit is drawn a moment later, except for the stops' times and the open sheet, which follow it themselves. */
export function CourseById({ id }: { id: string }): ReactElement {
  const course = useAMomentLater(useCourse(id).course);
  return course ? <CourseScreen course={course} /> : <MissingScreen />;
}
