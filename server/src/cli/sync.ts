import { syncPlaces, type StageReport, type SyncProgress, type SyncReport } from '../sync';
import { stopSignal } from './stop-signal';
import { counted } from './text';
import { withDatabase } from './with-database';

const OUTCOMES: Record<SyncReport['outcome'], { ok: boolean; text: string }> = {
  complete: { ok: true, text: 'The sync is complete.' },
  quota: { ok: true, text: "Today's quota is spent. Run it again tomorrow to go on." },
  failed: { ok: false, text: 'Part of the sync failed. What it fetched is kept; run it again to go on.' },
  stopped: { ok: false, text: 'The sync was stopped. What it fetched is kept; run it again to go on.' },
  busy: { ok: false, text: 'Another sync of this store is running.' },
};

function progressOf({ stage, done, total }: SyncProgress): string {
  return `${stage}: ${counted(done)} of ${counted(total)}`;
}

function summaryOf(report: StageReport): string {
  if (report.total === 0) return `${report.stage}: up to date`;
  return progressOf(report) + (report.failure ? ` (${report.failure.message})` : '');
}

/** Rewrites one line of a terminal, and leaves a pipe or a log file alone. */
function showStatus(text: string): void {
  if (process.stderr.isTTY) process.stderr.write(`\r\x1b[K${text}`);
}

export async function sync(): Promise<void> {
  const onProgress = (progress: SyncProgress): void => showStatus(progressOf(progress));
  const { outcome, stages, places } = await withDatabase((db) =>
    syncPlaces({ db, env: process.env, now: () => new Date(), onProgress, signal: stopSignal() }),
  ).finally(() => showStatus(''));

  for (const stage of stages) console.log(summaryOf(stage));
  const { ok, text } = OUTCOMES[outcome];
  const summary = `${text} The store offers ${counted(places, 'place')}.`;
  if (!ok) throw new Error(summary);
  console.log(summary);
}
