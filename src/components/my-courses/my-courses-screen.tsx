import { inKorea } from '@kfan/core';
import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { List } from '@/components/ui/list';
import { TabPage, useTabListPadding } from '@/components/ui/page';
import { useNow } from '@/hooks/use-now';
import { useOnceDrawn } from '@/hooks/use-once-drawn';
import { useRecords } from '@/hooks/use-records';
import { savedCourses, savedOutlines, upcomingFirst, type SavedCourse } from '@/lib/saved-courses';
import { tryStoring } from '@/lib/try-storing';
import { CourseRow } from './course-row';

const UNDO_MS = 8000;

/** Undo beside the message, not under it. */
const ONE_ROW = {
  toast: { paddingVertical: 6 },
  toastContent: { alignItems: 'center' },
  textContainer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  buttons: { marginTop: 0 },
} as const;

export function MyCoursesScreen(): ReactElement {
  const { t } = useTranslation();
  const padding = useTabListPadding();
  const courses = upcomingFirst(useRecords(savedOutlines), inKorea(useNow()).date);
  const nextId = courses[0]?.id;
  // The next course is drawn out of sight, so that a tap has only to show it.
  useOnceDrawn(useCallback(() => nextId && router.prefetch(`/course/${nextId}`), [nextId]));

  function remove(saved: SavedCourse): void {
    savedCourses.remove(saved.id);
    const undo = (): void => {
      if (tryStoring(() => savedCourses.put(saved))) toast.dismiss(saved.id);
    };
    toast(t('myCourses.deleted'), {
      id: saved.id,
      duration: UNDO_MS,
      icon: <Icon of={Trash} color="muted" />,
      styles: ONE_ROW,
      action: <Button small tone="soft" label={t('common.undo')} onPress={undo} />,
    });
  }

  return (
    <TabPage title={t('tabs.courses')}>
      <List
        data={courses}
        renderItem={({ item }) => <CourseRow id={item.id} onDelete={remove} />}
        contentContainerStyle={padding}
        ListEmptyComponent={
          <EmptyState icon={Route} title={t('myCourses.empty')} hint={t('myCourses.emptyHint')}>
            <Button label={t('common.findTitle')} onPress={() => router.navigate('/')} />
          </EmptyState>
        }
      />
    </TabPage>
  );
}
