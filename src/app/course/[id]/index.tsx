import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CourseById } from '@/components/course/course-screen';

export default function CourseRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The router reuses a screen that was drawn ahead, even when another course is opened.
  return <CourseById key={id} id={id} />;
}
