import { startTransition, useEffect, useState } from 'react';

/**
 * How many of a screen's parts to draw: `atOnce` in the first frame, then more in growing steps until all are there. A
 * touch interrupts the later steps, so a long screen shows its top and answers at once.
 */
export function useGradualCount(total: number, atOnce: number): number {
  const [count, setCount] = useState(atOnce);
  useEffect(() => {
    const next = Math.max(1, count * 2);
    // Once whole, it stays whole, however many parts are added.
    if (count < total) startTransition(() => setCount(next < total ? next : Infinity));
  }, [count, total]);
  return Math.min(count, total);
}
