import { newestFirst } from '@/lib/cards';
import { submissions, type Submission } from '@/lib/photo-queue';
import { useRecords } from './use-records';

/** The photos that the fan has submitted of a spot, newest first. */
export function useSubmissions(spotId: string): Submission[] {
  return newestFirst(useRecords(submissions).filter((submission) => submission.spotId === spotId));
}
