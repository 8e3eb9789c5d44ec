import { useSyncExternalStore } from 'react';
import type { RecordList, Records } from '@/lib/records';

export function useRecord<T>(records: Records<T>, id: string): T | undefined {
  return useSyncExternalStore(records.subscribe, () => records.get(id));
}

export function useRecords<T>(records: RecordList<T>): T[] {
  return useSyncExternalStore(records.subscribe, records.all);
}
