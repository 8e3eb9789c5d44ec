import { startTransition, useEffect, useState } from 'react';

/**
 * How many of a screen's parts to draw: `atOnce` in the first frame, then one more at a time until all are there. A
 * touch interrupts the later ones, so a long screen shows its top and answers at once.
 */
export function useGradualCount(total: number, atOnce: number): number {
  const [count, setCount] = useState(atOnce);
  useEffect(() => {
    // Once whole, it stays whole, however many parts are added.
    if (count < total) startTransition(() => setCount(count + 1 < total ? count + 1 : Infinity));
  }, [count, total]);
  return Math.min(count, total);
}
