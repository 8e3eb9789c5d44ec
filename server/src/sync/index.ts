import { inKorea } from '@kfan/core';
import type { SourceFailure } from '../sources/failure';
import { createGateway } from '../sources/gateway';
import { sourceSettings, type Env } from '../sources/settings';
import type { Db } from '../store/database';
import { createPlaceStore } from '../store/places';
import type { SyncContext } from './context';
import { hoursSteps, photoSteps, wantedPlaces } from './details';
import { districtSteps, withdrawalSteps } from './districts';
import { lockSync } from './lock';
import { FOREIGN_LANGUAGES, nameStep } from './names';
import { claimStore } from './sample-mark';
import { runSteps, type Step } from './steps';

export interface SyncProgress {
  /** `districts`, `withdrawals`, `hours`, `photos`, or `names (en)` and so on. */
  stage: string;
  done: number;
  /** What was due when the stage began. */
  total: number;
}

export interface StageReport extends SyncProgress {
  /** Why some of the stage is left for the next run. */
  failure: SourceFailure | null;
}

export interface SyncReport {
  /** `quota`: all is well, and the rest is left for tomorrow. `busy`: another sync is running, so this did nothing. */
  outcome: 'complete' | 'quota' | 'failed' | 'stopped' | 'busy';
  stages: StageReport[];
  /** How many places the store now offers. */
  places: number;
}

export interface SyncOptions {
  db: Db;
  env: Env;
  now: () => Date;
  onProgress?: (progress: SyncProgress) => void;
  signal?: AbortSignal;
}

type RunStage = (stage: string, steps: Step[]) => Promise<StageReport>;

async function runStages(context: SyncContext, run: RunStage): Promise<StageReport[]> {
  const lists = districtSteps(context);
  const districts = await run('districts', lists);
  // A service that has listed no district today will not answer the other stages either.
  if (districts.done === 0 && districts.total === lists.length) return [districts];

  const stages = [districts, await run('withdrawals', withdrawalSteps(context))];
  const wanted = wantedPlaces(context);
  stages.push(await run('hours', hoursSteps(context, wanted)), await run('photos', photoSteps(context, wanted)));
  // Each language is applied for separately, so each can fail alone.
  for (const language of FOREIGN_LANGUAGES)
    stages.push(await run(`names (${language})`, [nameStep(context, language)]));
  return stages;
}

/** The first failure that needs attention. A spent quota is routine, and applying for a language is optional. */
export function problemIn(stages: StageReport[]): SourceFailure | null {
  const isExpected = ({ stage, failure }: StageReport): boolean =>
    failure?.reason === 'quota' || (failure?.reason === 'keyRefused' && stage.startsWith('names'));
  return stages.find((stage) => stage.failure && !isExpected(stage))?.failure ?? null;
}

function outcomeOf(stages: StageReport[]): SyncReport['outcome'] {
  if (problemIn(stages)) return 'failed';
  return stages.some((stage) => stage.failure?.reason === 'quota') ? 'quota' : 'complete';
}

/**
 * Brings the place store up to date with the tourism service, as far as the day's quotas allow. A failing service is
 * reported, not thrown; it throws when there is no key, or when sample and real places would mix.
 */
export async function syncPlaces(options: SyncOptions): Promise<SyncReport> {
  const { db, env, now, onProgress, signal = new AbortController().signal } = options;
  const { gateway: endpoint, sample } = sourceSettings(env);
  if (endpoint.key === null) throw new Error('Set KFAN_DATA_GO_KR_KEY to a data.go.kr key: see docs/public-data.md.');

  const store = createPlaceStore(db);
  const unlock = lockSync(db);
  if (!unlock) return { outcome: 'busy', stages: [], places: store.count() };
  try {
    claimStore(db, sample);
    const context = { db, store, gateway: createGateway({ db, endpoint, now, signal }), today: inKorea(now()).date };
    const stages = await runStages(context, async (stage, steps) => {
      // What one address answered says nothing of another's.
      const versioned = steps.map((step) => ({ ...step, version: `${endpoint.url} ${step.version}` }));
      const onStep = (done: number, total: number): void => onProgress?.({ stage, done, total });
      return { stage, ...(await runSteps(versioned, { db, signal, onStep })) };
    });
    return { outcome: signal.aborted ? 'stopped' : outcomeOf(stages), stages, places: store.count() };
  } finally {
    unlock();
  }
}
