import { useIsFocused } from 'expo-router';
import { useDeferredValue, useEffect } from 'react';

/** Does work that must not hold up a screen, each time that the screen has come to the front and been drawn. */
export function useOnceDrawn(work: () => void): void {
  const drawn = useDeferredValue(useIsFocused(), false);
  useEffect(() => {
    if (drawn) work();
  }, [drawn, work]);
}
