import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CardScreen } from '@/components/cards/card-screen';
import { MissingScreen } from '@/components/frame/dead-ends';
import { useRecord } from '@/hooks/use-records';
import { cards } from '@/lib/cards';

export default function CardRoute(): ReactElement {
  const card = useRecord(cards, useLocalSearchParams<{ id: string }>().id);
  return card ? <CardScreen key={card.id} card={card} /> : <MissingScreen />;
}
