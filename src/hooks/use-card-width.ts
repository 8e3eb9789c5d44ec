import { useWindowDimensions } from 'react-native';
import { cardAspect, type Card } from '@/lib/cards';
import { PAGE_GUTTER } from '@/tamagui.config';

const MIN_WIDTH = 220;
const MAX_WIDTH = 440;

/** The width at which a card fits the page and takes at most a share of the window's height. */
export function useCardWidth(type: Card['type'], heightShare: number): number {
  const { width, height } = useWindowDimensions();
  const fitting = Math.min(MAX_WIDTH, width - 2 * PAGE_GUTTER, height * heightShare * cardAspect(type));
  return Math.round(Math.max(MIN_WIDTH, fitting));
}
