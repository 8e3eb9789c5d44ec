import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingScreen } from '@/components/frame/dead-ends';
import { MapScreen } from '@/components/map/map-screen';
import { useCourse } from '@/hooks/use-course';

export default function MapRoute(): ReactElement {
  const { course, saved } = useCourse(useLocalSearchParams<{ id: string }>().id);
  return course ? <MapScreen course={course} photoFiles={saved?.photoFiles} /> : <MissingScreen />;
}
