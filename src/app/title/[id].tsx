import { titleById } from '@kfan/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingScreen } from '@/components/frame/dead-ends';
import { TitleScreen } from '@/components/title/title-screen';

export default function TitleRoute(): ReactElement {
  const title = titleById(useLocalSearchParams<{ id: string }>().id);
  return title ? <TitleScreen key={title.id} title={title} /> : <MissingScreen />;
}
