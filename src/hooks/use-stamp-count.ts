import { stamps } from '@/lib/stamps';
import { useRecords } from './use-records';

export function useStampCount(courseId: string): number {
  return useRecords(stamps).filter((stamp) => stamp.courseId === courseId).length;
}
