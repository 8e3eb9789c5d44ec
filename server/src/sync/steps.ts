import pLimit from 'p-limit';
import { SourceFailure } from '../sources/failure';
import type { Db } from '../store/database';

const STEPS_AT_ONCE = 4;
const FAILURES_IN_A_ROW = 5;

/** A running server rebuilds its index after each commit, so steps are committed in batches. */
const BATCH_STEPS = 50;
const BATCH_MS = 10_000;

export interface Step {
  id: string;
  /** The step is due until it has been done at this version. */
  version: string;
  /** Calls the service, and returns what to write. Nothing is written for a step that fails. */
  fetch(): Promise<() => void>;
}

export interface Tally {
  done: number;
  /** The steps that were due. */
  total: number;
  failure: SourceFailure | null;
}

export interface StepOptions {
  db: Db;
  signal: AbortSignal;
  onStep(done: number, total: number): void;
}

/**
 * Runs the steps that are due, in order. A step's rows and its record are committed together, so a sync that is cut off
 * resumes where it stood. It gives up on a failure that will not pass, such as a spent quota, or on several in a row.
 */
export async function runSteps(steps: Step[], { db, signal, onStep }: StepOptions): Promise<Tally> {
  const versionOf = db.prepare('SELECT version FROM sync_steps WHERE step = ?').pluck();
  const record = db.prepare('REPLACE INTO sync_steps (step, version) VALUES (?, ?)');
  const due = steps.filter((step) => versionOf.get(step.id) !== step.version);
  const tally: Tally = { done: 0, total: due.length, failure: null };
  const batch: { step: Step; write: () => void }[] = [];
  let committedAt = performance.now();
  let failuresInARow = 0;
  let stopped = false;

  const commit = db.transaction(() => {
    for (const { step, write } of batch.splice(0)) {
      write();
      record.run(step.id, step.version);
    }
    committedAt = performance.now();
  }).immediate;

  async function run(step: Step): Promise<void> {
    if (stopped || signal.aborted) return;
    try {
      batch.push({ step, write: await step.fetch() });
      failuresInARow = 0;
      onStep(++tally.done, tally.total);
      if (batch.length >= BATCH_STEPS || performance.now() - committedAt >= BATCH_MS) commit();
    } catch (error) {
      if (signal.aborted) return;
      if (!(error instanceof SourceFailure)) {
        stopped = true;
        throw error;
      }
      // A place with no details stays due, and does not hold up those behind it.
      if (error.reason === 'empty') return;
      tally.failure = error;
      stopped ||= !error.passing || ++failuresInARow >= FAILURES_IN_A_ROW;
    }
  }

  if (due.length === 0) return tally;
  const limit = pLimit(STEPS_AT_ONCE);
  const outcomes = await Promise.allSettled(due.map((step) => limit(run, step)));
  commit();
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
  return tally;
}
