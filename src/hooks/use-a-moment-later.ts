import { useEffect, useState } from 'react';

/**
 * The value, two frames after it changed: one to show the change where it is urgent, one for a sheet to start sliding.
 * React's `useDeferredValue` would share every frame with the sheet, and be done only when that has gone.
 */
export function useAMomentLater<T>(value: T): T {
  const [later, setLater] = useState(value);
  useEffect(() => {
    let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(() => setLater(value))));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return later;
}
