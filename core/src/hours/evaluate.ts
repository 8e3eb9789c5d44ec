import { MINUTES_PER_DAY } from '../time';
import type { Day } from './calendar';
import { type DaySet, MAYBE, NO, type Truth, YES } from './day-set';
import type { Block, Limit, Scope, Span } from './schedule';
import type { Moment } from './token';

/** By month, the latest sunrise and the earliest sunset on Korea's mainland and Jeju. */
const SUNRISE = [470, 460, 430, 385, 345, 330, 345, 370, 390, 420, 450, 470];
const SUNSET = [1030, 1060, 1095, 1120, 1145, 1170, 1160, 1125, 1080, 1040, 1020, 1020];

/** Of several last orders in one span, those this much before the latest are lunch's, on a day with no break. */
const MEAL_GAP = 180;

interface Fit {
  truth: Truth;
  size: number;
}

function fitOf(sets: DaySet[], day: Day): Fit {
  const fit = { truth: sets.length === 0 ? YES : NO, size: Infinity };
  for (const set of sets) {
    const truth = set.covers(day);
    if (truth > fit.truth || (truth === fit.truth && set.size < fit.size)) [fit.truth, fit.size] = [truth, set.size];
  }
  return fit;
}

/** The rules that may hold on a day, less those that a sure and narrower rule replaces. */
function inForce<Rule extends { scope: Scope }>(rules: Rule[], day: Day): { rule: Rule; truth: Truth }[] {
  const fits = rules
    .map((rule) => {
      const [season, days] = [fitOf(rule.scope.season, day), fitOf(rule.scope.days, day)];
      return { rule, truth: Math.min(season.truth, days.truth), season: season.size, days: days.size };
    })
    .filter((fit) => fit.truth > NO);
  return fits.filter(
    (fit) =>
      !fits.some(
        ({ truth, season, days }) =>
          truth === YES && season <= fit.season && days <= fit.days && (season < fit.season || days < fit.days),
      ),
  );
}

function minutesOn(moment: Moment, day: Day): number {
  return typeof moment === 'number' ? moment : ((moment === 'sunrise' ? SUNRISE : SUNSET)[day.month - 1] ?? 0);
}

function merged(spans: Span[]): Span[] {
  const joined: Span[] = [];
  for (const span of spans.filter(({ from, to }) => from < to).sort((a, b) => a.from - b.from)) {
    const last = joined[joined.length - 1];
    if (last && span.from <= last.to) last.to = Math.max(last.to, span.to);
    else joined.push(span);
  }
  return joined;
}

function withoutBreak(spans: Span[], start: number, end: number): Span[] {
  return [0, MINUTES_PER_DAY].reduce(
    (left, shift) =>
      left
        .flatMap(({ from, to }) => [
          { from, to: Math.min(to, start + shift) },
          { from: Math.max(from, end + shift), to },
        ])
        .filter(({ from, to }) => from < to),
    spans,
  );
}

function withLastEntry(span: Span, times: number[], isLast: boolean): Span {
  const inside = times
    .map((time) => (time < 0 ? (isLast ? span.to + time : Infinity) : time < span.from ? time + MINUTES_PER_DAY : time))
    .filter((time) => time > span.from && time <= span.to);
  const latest = Math.max(...inside);
  const lastEntry = Math.min(...inside.filter((time) => time > latest - MEAL_GAP));
  return lastEntry < span.to ? { ...span, lastEntry } : span;
}

function spansOf(block: Block, day: Day): Span[] {
  let spans = merged(block.ranges.map(({ from, to }) => ({ from: minutesOn(from, day), to: minutesOn(to, day) })));
  if (block.limits.length === 0) return spans;
  const limits = (kind: Limit['kind']): { rule: Limit; truth: Truth }[] =>
    inForce(
      block.limits.filter((limit) => limit.kind === kind),
      day,
    );
  const last = spans[spans.length - 1];
  for (const { rule, truth } of limits('closing')) {
    const [closing = 0] = rule.times;
    if (last && closing > last.from) last.to = truth === YES ? closing : Math.min(last.to, closing);
  }
  for (const { from, to } of limits('break').flatMap(({ rule }) => rule.breaks)) {
    spans = withoutBreak(spans, minutesOn(from, day), minutesOn(to, day));
  }
  const times = limits('entry').flatMap(({ rule }) => rule.times);
  return spans.map((span, i) => withLastEntry(span, times, i === spans.length - 1));
}

function intersect(these: Span[], those: Span[]): Span[] {
  return these.flatMap((a) =>
    those.flatMap((b) => {
      const [from, to] = [Math.max(a.from, b.from), Math.min(a.to, b.to)];
      const lastEntry = Math.min(a.lastEntry ?? to, b.lastEntry ?? to);
      if (from >= to || lastEntry <= from) return [];
      return [lastEntry < to ? { from, to, lastEntry } : { from, to }];
    }),
  );
}

/** The hours common to every reading, or null when they share none. */
function common(readings: Span[][]): Span[] | null {
  const spans = readings.reduce(intersect);
  return spans.length > 0 ? spans : null;
}

/** A facility's spans: none on a day that its hours leave out, and null if it is unsure whether they do. */
function facilityOn(blocks: Block[], day: Day): Span[] | null {
  const holding = inForce(blocks, day);
  if (holding.length === 0) return [];
  if (holding.length === 1 && holding[0]?.truth === MAYBE) return null;
  return common(holding.map(({ rule }) => spansOf(rule, day)));
}

export function spansOn(facilities: Block[][], day: Day): Span[] | null {
  const readings = facilities.map((blocks) => facilityOn(blocks, day));
  if (readings.length <= 1) return readings[0] ?? null;
  if (readings.every((spans) => spans?.length === 0)) return [];
  return common(readings.map((spans) => spans ?? []));
}
