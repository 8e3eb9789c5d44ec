import type { DaySet } from './day-set';
import type { Range } from './token';

/** When a rule holds. An empty list sets no limit. */
export interface Scope {
  season: DaySet[];
  days: DaySet[];
}

/** Something that alters a block's hours. With no values, it lifts a wider limit: "no break at weekends". */
export interface Limit {
  kind: 'break' | 'entry' | 'opening' | 'closing' | 'extension';
  scope: Scope;
  breaks: Range[];
  /** Clock times, or minutes from closing: negative for an entry before it, and of either sign for an extension. */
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
  /** The hours of the place as a whole, or else of its main facility. */
  main: Block[];
  /** The hours of its other parts, lodging aside. */
  others: Block[];
  /** Whether the main hours are a night's stay, by name or only by their look. */
  nightStay: 'named' | 'bare' | null;
  /** Days that the hours themselves shut, or put in doubt. */
  closed: DaySet[];
}

export interface Span {
  from: number;
  to: number;
  lastEntry?: number;
}
