import { inKorea } from '@kfan/core';
import type { Database } from 'better-sqlite3';

/** An allowance of calls, which the service resets at midnight in Korea. */
export interface Quota {
  name: string;
  callsPerDay: number;
}

export interface Budget {
  /** Counts one call, or returns false when the day's calls are spent. */
  spend(quota: Quota): boolean;
  /** The service says that the quota is spent, whatever our own count is. */
  exhaust(quota: Quota): void;
}

/** Counts the calls to one base address in SQLite, so that restarts and other processes share the count. */
export function createBudget(db: Database, baseUrl: string, now: () => Date): Budget {
  const upsert = db.prepare(`
    INSERT INTO live_calls (quota, day, calls) VALUES (@quota, @day, @calls)
    ON CONFLICT DO UPDATE SET calls = calls + @calls WHERE calls < @limit`);
  const count = (quota: Quota, calls: number): boolean =>
    upsert.run({ quota: `${baseUrl} ${quota.name}`, day: inKorea(now()).date, calls, limit: quota.callsPerDay })
      .changes > 0;

  return { spend: (quota) => count(quota, 1), exhaust: (quota) => void count(quota, quota.callsPerDay) };
}
