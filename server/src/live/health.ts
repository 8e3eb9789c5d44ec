import { instantSchema } from '@kfan/core';
import { z } from 'zod';
import { SourceFailure } from '../sources/failure';
import type { Endpoint, SourceSettings } from '../sources/settings';

/** One name for each service that has to be applied for. */
const sourceNameSchema = z.enum([
  'tourism',
  'expressBuses',
  'intercityBuses',
  'shortWeather',
  'midWeather',
  'air',
  'crowd',
  'rate',
]);
export type SourceName = z.infer<typeof sourceNameSchema>;

export function endpointOf(settings: SourceSettings, source: SourceName): Endpoint {
  return source === 'rate' ? settings.bank : settings.gateway;
}

export const sourceStatesSchema = z.record(
  sourceNameSchema,
  z.object({
    /** `idle`: not asked since the server started. `ok` and `failing` tell how the last question went. */
    state: z.enum(['noKey', 'idle', 'ok', 'failing']),
    problem: z.string().nullable(),
    lastOkAt: instantSchema.nullable(),
  }),
);
export type SourceStates = z.infer<typeof sourceStatesSchema>;

export interface Log {
  warn(fields: object, message: string): void;
}

export interface Monitor {
  states(): SourceStates;
  hasKey(source: SourceName): boolean;
  succeeded(source: SourceName): void;
  failed(source: SourceName, error: unknown): void;
}

/** Keeps each source's state, and logs a problem when it begins rather than at every call. */
export function createMonitor(settings: SourceSettings, now: () => Date, log: Log): Monitor {
  const hasKey = (source: SourceName): boolean => endpointOf(settings, source).key !== null;
  const states = Object.fromEntries(
    sourceNameSchema.options.map((source) => [
      source,
      { state: hasKey(source) ? 'idle' : 'noKey', problem: null, lastOkAt: null },
    ]),
  ) as SourceStates;

  return {
    states: () => ({ ...states }),
    hasKey,
    succeeded(source) {
      states[source] = { state: 'ok', problem: null, lastOkAt: now().toISOString() };
    },
    failed(source, error) {
      const upstream = error instanceof SourceFailure;
      const problem = upstream ? error.message : "see the server's log";
      if (states[source].problem !== problem) {
        log.warn(upstream ? { source, problem } : { source, err: error }, 'A public data source is failing');
      }
      states[source] = { ...states[source], state: 'failing', problem };
    },
  };
}
