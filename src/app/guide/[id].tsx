import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingScreen } from '@/components/frame/dead-ends';
import { GuideScreen } from '@/components/guides/guide-screen';
import { isGuideId } from '@/guides';

export default function GuideRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return isGuideId(id) ? <GuideScreen id={id} /> : <MissingScreen />;
}
