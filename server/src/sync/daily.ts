import { inKorea } from '@kfan/core';
import type { Monitor } from '../live/health';
import { problemIn, syncPlaces, type SyncOptions } from './index';

const RETRY_MS = 3_600_000;

export interface DailySync {
  runIfDue(): void;
  /** Resolves when no sync is under way. */
  settled(): Promise<void>;
}

/** The server's own sync: once each Korean day, and again an hour after one that failed. */
export function createDailySync(options: SyncOptions, monitor: Monitor): DailySync {
  let running: Promise<void> | undefined;
  let finishedOn: string | undefined;
  let pausedUntil = 0;

  async function run(today: string): Promise<void> {
    try {
      const { outcome, stages } = await syncPlaces(options);
      const failure = problemIn(stages);
      if (failure) monitor.failed('tourism', failure);
      if (outcome === 'complete' || outcome === 'quota') {
        finishedOn = today;
        monitor.succeeded('tourism');
        return;
      }
    } catch (error) {
      monitor.failed('tourism', error);
    }
    pausedUntil = options.now().getTime() + RETRY_MS;
  }

  return {
    runIfDue() {
      const now = options.now();
      const today = inKorea(now).date;
      if (running || !monitor.hasKey('tourism') || finishedOn === today || now.getTime() < pausedUntil) return;
      running = run(today).finally(() => (running = undefined));
    },
    settled: async () => running,
  };
}
