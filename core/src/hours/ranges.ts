import { MINUTES_PER_DAY } from '../time';
import type { Block } from './schedule';
import type { Range } from './token';

export const ALL_DAY: Range = { from: 0, to: MINUTES_PER_DAY };

/** A range with no date at hand, taking daylight as 06:00 to 18:00. */
export const minutesOf = ({ from, to }: Range): [number, number] => [
  typeof from === 'number' ? from : 360,
  typeof to === 'number' ? to : 1080,
];

export const closingOf = (block: Block): number => Math.max(...block.ranges.map((range) => minutesOf(range)[1]));

export function overlaps(a: Range, b: Range): boolean {
  const [[aFrom, aTo], [bFrom, bTo]] = [minutesOf(a), minutesOf(b)];
  return aFrom < bTo && bFrom < aTo;
}

/** Short, and strictly inside the block's hours. */
export function couldBeBreak(range: Range, block: Block | undefined, longest: number): boolean {
  const [from, to] = minutesOf(range);
  return to - from <= longest && !!block?.ranges.map(minutesOf).some(([opens, closes]) => opens < from && to < closes);
}

/** `14:00~11:00` is a night's stay, whatever it is called. */
export function isOvernightStay(range: Range): boolean {
  const [from, to] = minutesOf(range);
  return from >= 10 * 60 && to >= MINUTES_PER_DAY + 10 * 60;
}
