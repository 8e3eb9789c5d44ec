import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CourseScreen } from '@/components/course/course-screen';
import { MissingScreen } from '@/components/frame/dead-ends';
import { useCourse } from '@/hooks/use-course';

export default function CourseRoute(): ReactElement {
  const { course, saved } = useCourse(useLocalSearchParams<{ id: string }>().id);
  return course ? <CourseScreen course={course} saved={saved} /> : <MissingScreen />;
}
