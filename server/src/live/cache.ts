import { setTimeout as delay } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { issueTime, type Issue, type Issued } from '../sources/issues';
import type { SourceSettings } from '../sources/settings';
import type { Db } from '../store/database';
import { endpointOf, type Monitor, type SourceName } from './health';

const FIRST_PAUSE_MS = 60_000;
const LONGEST_PAUSE_MS = 60 * 60_000;
const KEEP_MS = 14 * 86_400_000;
const ENTRIES_IN_MEMORY = 20_000;

export interface Subject {
  source: SourceName;
  /** What is asked about, whatever the issue. Answers are stored under it, so a new shape of value needs a new key. */
  key: string;
}

export interface Question<T> extends Subject {
  /** The issue that should be out by now. */
  issue: Issue;
  fetch(issue: Issue): Promise<Issued<T>>;
}

export interface Answer<T> {
  value: T;
  /** Milliseconds since 1970. */
  fetchedAt: number;
  /** False when the issue asked for could not be had in time, and this is an earlier one. */
  current: boolean;
}

/** One request's view of the cache. Its questions share one deadline, and none of them rejects. */
export interface Reader {
  ask<T>(question: Question<T>): Promise<Answer<T> | null>;
  /** Whatever is stored about a subject, with no call. */
  peek<T>(subject: Subject): T | undefined;
}

export interface Cache {
  reader(): Reader;
  /** Drops what is too old to be of use. */
  prune(): void;
  /** Resolves when no fetch is under way. */
  settled(): Promise<void>;
}

interface Stored {
  issue: string;
  value: unknown;
  fetchedAt: number;
}

interface Entry {
  stored?: Stored;
  fetching?: { done: Promise<void>; startedAt: number };
  /** Fetches in a row that did not bring the issue asked for. */
  misses: number;
  pausedUntil: number;
}

interface CacheOptions {
  db: Db;
  settings: SourceSettings;
  monitor: Monitor;
  now: () => Date;
  signal: AbortSignal;
  waitMs: number;
}

/** Makes a `Question.fetch` from a call whose answer is always the issue asked for. */
export function asIssued<T>(fetch: (issue: Issue) => Promise<T>): Question<T>['fetch'] {
  return async (issue) => ({ issue, value: await fetch(issue) });
}

function issueId(issue: Issue): string {
  return `${issue.date} ${issueTime(issue)}`;
}

/** The newest good answer on each subject, in memory over SQLite. A failure never replaces one. */
export function createCache({ db, settings, monitor, now, signal, waitMs }: CacheOptions): Cache {
  const select = db.prepare<[string], Stored & { value: string }>(
    'SELECT issue, value, fetched_at AS fetchedAt FROM live_answers WHERE key = ?',
  );
  const replace = db.prepare('REPLACE INTO live_answers (key, issue, value, fetched_at) VALUES (?, ?, ?, ?)');
  const entries = new LRUCache<string, Entry>({ max: ENTRIES_IN_MEMORY });
  const underWay = new Set<Promise<void>>();

  /** The base address is part of the key, so that a stand-in's answers are never taken for the real service's. */
  function storageKey({ source, key }: Subject): string {
    return `${endpointOf(settings, source).url} ${source} ${key}`;
  }

  function entryOf(subject: Subject): Entry {
    const key = storageKey(subject);
    let entry = entries.get(key);
    if (!entry) {
      entry = { misses: 0, pausedUntil: 0 };
      entries.set(key, entry);
      try {
        const row = select.get(key);
        entry.stored = row && { ...row, value: JSON.parse(row.value) };
      } catch (error) {
        monitor.failed(subject.source, error);
      }
    }
    return entry;
  }

  async function refresh(entry: Entry, question: Question<unknown>): Promise<void> {
    try {
      const { issue, value } = await question.fetch(question.issue);
      signal.throwIfAborted();
      entry.stored = { issue: issueId(issue), value, fetchedAt: now().getTime() };
      replace.run(storageKey(question), entry.stored.issue, JSON.stringify(value), entry.stored.fetchedAt);
      monitor.succeeded(question.source);
    } catch (error) {
      if (!signal.aborted) monitor.failed(question.source, error);
    }
    // Each miss doubles the pause, so that a long outage cannot spend the day's quota.
    entry.misses = entry.stored?.issue === issueId(question.issue) ? 0 : entry.misses + 1;
    const pause = Math.min(FIRST_PAUSE_MS * 2 ** (entry.misses - 1), LONGEST_PAUSE_MS);
    entry.pausedUntil = entry.misses === 0 ? 0 : now().getTime() + pause;
  }

  function startRefresh(entry: Entry, question: Question<unknown>): void {
    const done = refresh(entry, question).finally(() => {
      entry.fetching = undefined;
      underWay.delete(done);
    });
    underWay.add(done);
    entry.fetching = { done, startedAt: performance.now() };
  }

  async function ask<T>(question: Question<T>, askedAt: number): Promise<Answer<T> | null> {
    if (!monitor.hasKey(question.source)) return null;
    const entry = entryOf(question);
    const wanted = issueId(question.issue);
    if (entry.stored?.issue !== wanted) {
      if (!entry.fetching && now().getTime() >= entry.pausedUntil) startRefresh(entry, question);
      // Nobody waits for a fetch that is already overdue. It goes on, and fills the cache when it ends.
      const left = Math.min(askedAt, entry.fetching?.startedAt ?? -Infinity) + waitMs - performance.now();
      if (left > 0) await Promise.race([entry.fetching?.done, delay(left, undefined, { ref: false })]);
    }
    if (!entry.stored) return null;
    const { value, fetchedAt, issue } = entry.stored;
    return { value: value as T, fetchedAt, current: issue === wanted };
  }

  return {
    reader() {
      const askedAt = performance.now();
      return {
        ask: (question) => ask(question, askedAt),
        peek: <T>(subject: Subject) => entryOf(subject).stored?.value as T | undefined,
      };
    },
    prune() {
      const oldest = now().getTime() - KEEP_MS;
      db.prepare('DELETE FROM live_answers WHERE fetched_at < ?').run(oldest);
      db.prepare("DELETE FROM live_calls WHERE day < date(? / 1000, 'unixepoch')").run(oldest);
      for (const entry of entries.values()) if (entry.stored && entry.stored.fetchedAt < oldest) delete entry.stored;
    },
    async settled() {
      while (underWay.size > 0) await Promise.all(underWay);
    },
  };
}
