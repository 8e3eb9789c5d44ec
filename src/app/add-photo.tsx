import { spotById } from '@kfan/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AddPhotoScreen } from '@/components/add-photo/add-photo-screen';
import { MissingScreen } from '@/components/frame/dead-ends';

export default function AddPhotoRoute(): ReactElement {
  const spot = spotById(useLocalSearchParams<{ spotId: string }>().spotId);
  return spot ? <AddPhotoScreen key={spot.id} spot={spot} /> : <MissingScreen />;
}
