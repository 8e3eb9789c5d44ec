import { useEffect } from 'react';
import { removeDeletedCoursePhotos, retryMissingPhotos } from '@/lib/course-photos';
import { onReconnect } from '@/lib/network';
import { sendQueuedPhotos } from '@/lib/photo-queue';

/** Long enough for the first screen to be drawn before every saved course is read. */
const AFTER_LAUNCH_MS = 3000;

/** Finishes what is waiting for a connection, after launch and on each reconnect. */
export function useUpkeep(): void {
  useEffect(() => {
    const catchUp = (): void => void Promise.all([retryMissingPhotos(), sendQueuedPhotos()]);
    removeDeletedCoursePhotos().catch(() => {});
    const timer = setTimeout(catchUp, AFTER_LAUNCH_MS);
    const stop = onReconnect(catchUp);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, []);
}
