import { useIsFocused } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';

/**
 * How many of a screen's parts to draw: none in the first frame, then more in growing steps until all are there. A
 * touch interrupts the steps, so a long screen shows its top and answers at once. A screen out of sight waits at one.
 */
export function useGradualCount(total: number): number {
  const focused = useIsFocused();
  const [count, setCount] = useState(0);
  useEffect(() => {
    const next = Math.max(1, count * 2);
    // Once whole, it stays whole, however many parts are added.
    if (count < total && (focused || count === 0)) startTransition(() => setCount(next < total ? next : Infinity));
  }, [count, total, focused]);
  return Math.min(count, total);
}
