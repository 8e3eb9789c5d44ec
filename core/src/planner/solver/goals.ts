/** The kinds of day to try for, best first. This is where the rules' order of precedence is written down. */
import { distanceM } from '../../geo';
import type { Point } from '../../model/common';
import type { Length } from '../../model/course';
import { DAY_SIZE } from '../rules';
import type { Visit } from './problem';

export interface Goal {
  stops: number;
  /** The fan spots to visit, as bits. */
  spots: number;
  /** Has lunch, or does not span lunchtime. */
  fed: boolean;
  /** Ends within the hours of its length. */
  inTime: boolean;
  cafe: boolean;
  /** The fan spot to start at; null to start at a filler. */
  lead: number | null;
}

const KEEP_THEN_DROP = [true, false];

/** Every way to choose `count` of the fan spots, those that keep the more important ones first. */
function* choices(spots: number[], count: number): Generator<number> {
  if (count === 0) yield 0;
  else
    for (const [at, spot] of spots.entries()) {
      for (const rest of choices(spots.slice(at + 1), count - 1)) yield (1 << spot) | rest;
    }
}

/** `visits` are those to the fan spots that are open. The first goal that a route can meet is the day to plan. */
export function* goalsInOrder(visits: Visit[], terminal: Point, length: Length): Generator<Goal> {
  const { minStops, maxStops } = DAY_SIZE[length];
  const metres = new Map(
    visits.flatMap(({ spot, place }) => (spot === null ? [] : [[spot, distanceM(terminal, place)]])),
  );
  const open = [...metres.keys()];
  const closestFirst = [...open].sort((a, b) => metres.get(a)! - metres.get(b)!);

  for (let fewest = minStops; fewest >= 1; fewest--) {
    const most = fewest === minStops ? maxStops : fewest;
    for (let spotCount = Math.min(open.length, most); spotCount >= 1; spotCount--)
      for (const fed of KEEP_THEN_DROP)
        for (const inTime of KEEP_THEN_DROP)
          for (const cafe of KEEP_THEN_DROP)
            for (const spots of choices(open, spotCount))
              for (const lead of [...closestFirst.filter((spot) => spots & (1 << spot)), null])
                for (let stops = most; stops >= Math.max(fewest, spotCount); stops--)
                  yield { stops, spots, fed, inTime, cafe, lead };
  }
}
