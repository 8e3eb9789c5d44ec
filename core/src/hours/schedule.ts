import type { DaySet } from './day-set';
import type { Range } from './token';

/** When a rule holds. An empty list sets no limit. */
export interface Scope {
  season: DaySet[];
  days: DaySet[];
}

/** Something that shortens a block's hours. With no values, it lifts a wider limit: "no break at weekends". */
export interface Limit {
  kind: 'break' | 'entry' | 'closing';
  scope: Scope;
  breaks: Range[];
  /** Clock times, or minutes before closing as negative numbers. */
  times: number[];
}

/** One statement of opening times, with its breaks and last entries. */
export interface Block {
  /** Empty for the place as a whole. */
  facility: string;
  scope: Scope;
  ranges: Range[];
  limits: Limit[];
}

export interface Schedule {
  /** The hours of the place as a whole. */
  own: Block[];
  /** The hours of each named part of it, lodging aside. */
  facilities: Block[][];
  /** Days that the hours themselves shut, or put in doubt. */
  closed: DaySet[];
}

export interface Span {
  from: number;
  to: number;
  lastEntry?: number;
}
