import type { Database } from 'better-sqlite3';
import pLimit, { type LimitFunction } from 'p-limit';
import pRetry from 'p-retry';
import { createBudget, type Quota } from './budget';
import { SourceFailure } from './failure';
import type { Endpoint } from './settings';

/** The gateway's own timeout arrives after about 10 s. */
const TIMEOUT_MS = 20_000;
const RETRIES = 2;
const FIRST_RETRY_MS = 1000;
const CALLS_AT_ONCE = 6;

/** Default and missing user agents have been refused. */
const USER_AGENT = 'KPopFanTravel/1.0 (day-trip planner backend)';

export interface Reply {
  status: number;
  headers: Record<string, string | string[] | undefined>;
  text: string;
}

/** One counted GET request. */
export type Send = (url: URL, headers?: Record<string, string>) => Promise<Reply>;

export interface Caller {
  /** The address of `path`, with the key under the name that the service gives it. */
  address(path: string, keyName: string, query: Record<string, string | number>): URL;
  /** Runs `attempt`, and again after a passing failure. Every request that it sends counts against `quota`. */
  call<T>(quota: Quota, attempt: (send: Send) => Promise<T>): Promise<T>;
}

export interface CallerOptions {
  db: Database;
  endpoint: Endpoint;
  now: () => Date;
  signal: AbortSignal;
}

async function get(url: URL, headers: Record<string, string>, signal: AbortSignal): Promise<Reply> {
  // Loaded on first use: it is slow to start, and a server with no keys never needs it.
  const { request } = await import('undici');
  const timeout = AbortSignal.timeout(TIMEOUT_MS);
  try {
    const reply = await request(url, {
      headers: { 'user-agent': USER_AGENT, ...headers },
      signal: AbortSignal.any([signal, timeout]),
    });
    return { status: reply.statusCode, headers: reply.headers, text: await reply.body.text() };
  } catch (error) {
    if (timeout.aborted) throw new SourceFailure('timeout');
    const { code } = error as NodeJS.ErrnoException;
    throw new SourceFailure(/CERT|UNABLE_TO_VERIFY/.test(String(code)) ? 'certificate' : 'unreachable');
  }
}

/** What every call to one host shares: its key, the daily budget, a timeout, retries and a limit on calls at once. */
export function createCaller({ db, endpoint, now, signal }: CallerOptions): Caller {
  const budget = createBudget(db, endpoint.url, now);
  const queues = new Map<string, LimitFunction>();

  function send(quota: Quota, url: URL, headers: Record<string, string> = {}): Promise<Reply> {
    const queue = queues.get(quota.name) ?? pLimit(CALLS_AT_ONCE);
    queues.set(quota.name, queue);
    return queue(() => {
      signal.throwIfAborted();
      if (!budget.spend(quota)) throw new SourceFailure('quota');
      return get(url, headers, signal);
    });
  }

  return {
    address(path, keyName, query) {
      if (endpoint.key === null) throw new SourceFailure('noKey');
      const url = URL.parse(`${endpoint.url}/${path}`);
      if (!url) throw new SourceFailure('unreachable');
      for (const [name, value] of Object.entries({ [keyName]: endpoint.key, ...query })) {
        url.searchParams.set(name, String(value));
      }
      return url;
    },

    async call(quota, attempt) {
      try {
        return await pRetry(() => attempt((url, headers) => send(quota, url, headers)), {
          retries: RETRIES,
          minTimeout: FIRST_RETRY_MS,
          // A signal of its own, so that many calls do not pile listeners on the shared one.
          signal: AbortSignal.any([signal]),
          shouldRetry: (error) => error instanceof SourceFailure && error.passing,
        });
      } catch (error) {
        if (error instanceof SourceFailure && error.reason === 'quota') budget.exhaust(quota);
        throw error;
      }
    },
  };
}
