import type { Gateway } from '../sources/gateway';
import type { Reader } from './cache';

/** What the parts of one request's live data are looked up with. */
export interface Lookup extends Reader {
  gateway: Gateway;
  now: Date;
  /** In Korea. */
  today: string;
}

/** A part of a forecast, and when it was fetched, in milliseconds since 1970. */
export interface Dated<T> {
  value: T;
  fetchedAt: number;
}
