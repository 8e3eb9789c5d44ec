import { MINUTES_PER_DAY } from '../time';
import { type Day, isWeekend } from './calendar';
import { DAYS_OFF, type DaySet, HOLIDAYS, NO, type Truth, WORKING_DAYS, YES } from './day-set';
import type { Block, Limit, Schedule, Scope, Span } from './schedule';
import type { Moment } from './token';

/** By month, the latest sunrise and the earliest sunset on Korea's mainland and Jeju. */
const SUNRISE = [470, 460, 430, 385, 350, 330, 350, 370, 390, 420, 450, 470];
const SUNSET = [1030, 1060, 1095, 1120, 1145, 1170, 1160, 1125, 1080, 1040, 1020, 1020];
/** The latest sunset of a month is at most this much after its earliest. */
const SUNSET_SPREAD = 70;

/** Of several last orders in one span, those this much before the latest are lunch's, on a day with no break. */
const MEAL_GAP = 180;

/** In days: more than any season that a text can name. */
const VAGUE_SEASON = 400;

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
      // A season that only may hold is wider than any that surely does, but narrower than the whole year.
      const seasonSize = season.truth === YES ? season.size : VAGUE_SEASON;
      return { rule, truth: Math.min(season.truth, days.truth), season: seasonSize, days: days.size };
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
  if (end <= start) return withoutBreak(spans, start, end + MINUTES_PER_DAY);
  const left: Span[] = [];
  for (const span of spans) {
    let { from } = span;
    // A break recurs daily, so yesterday's and tomorrow's can cut a span that touches midnight.
    for (const shift of [-MINUTES_PER_DAY, 0, MINUTES_PER_DAY]) {
      if (end + shift <= from || start + shift >= span.to) continue;
      if (from < start + shift) left.push({ from, to: start + shift });
      from = end + shift;
    }
    if (from < span.to) left.push({ from, to: span.to });
  }
  return left;
}

/** A last entry before opening is after midnight, or an afternoon's `5시`. */
function placeIn(span: Span, clock: number, closing: number): number {
  if (clock >= span.from) return clock;
  const isAfternoon = closing <= MINUTES_PER_DAY && clock >= 60 && clock < 9 * 60;
  return clock + (isAfternoon ? MINUTES_PER_DAY / 2 : MINUTES_PER_DAY);
}

function withLastEntry(span: Span, times: number[], closing: number): Span {
  const inside = times
    .map((time) => (time < 0 ? (span.to === closing ? closing + time : Infinity) : placeIn(span, time, closing)))
    .filter((time) => time > span.from && time <= span.to);
  const latest = Math.max(...inside);
  const lastEntry = Math.min(...inside.filter((time) => time > latest - MEAL_GAP));
  return lastEntry < span.to ? { ...span, lastEntry } : span;
}

function spansOf(block: Block, day: Day): Span[] {
  let spans = merged(
    block.ranges.map(({ from, to }) => ({
      from: minutesOn(from, day) + (from === 'sunset' ? SUNSET_SPREAD : 0),
      to: minutesOn(to, day),
    })),
  );
  if (block.limits.length === 0) return spans;
  const limits = (kind: Limit['kind']): { rule: Limit; truth: Truth }[] =>
    inForce(
      block.limits.filter((limit) => limit.kind === kind),
      day,
    );
  for (const { rule } of limits('opening')) {
    spans = merged(spans.map(({ from, to }) => ({ from: Math.max(from, ...rule.times), to })));
  }
  const last = spans[spans.length - 1];
  for (const { rule, truth } of limits('closing')) {
    const [closing = 0] = rule.times;
    if (last && closing > last.from) last.to = truth === YES ? closing : Math.min(last.to, closing);
  }
  const extensions = limits('extension').map(({ rule, truth }) =>
    Math.min(truth === YES ? Infinity : 0, ...rule.times),
  );
  const extension = extensions.length > 0 ? Math.min(...extensions) : 0;
  if (last) last.to = Math.max(last.from + 1, last.to + extension);
  for (const { rule } of limits('break')) {
    for (const { from, to } of rule.breaks) spans = withoutBreak(spans, minutesOn(from, day), minutesOn(to, day));
  }
  // An earlier closing brings the last entry forward, but a later one may not put it back.
  const times = limits('entry').flatMap(({ rule }) =>
    rule.times.map((time) => (time < 0 ? time : time + Math.min(0, extension))),
  );
  const closing = spans.at(-1)?.to ?? 0;
  return spans.map((span) => withLastEntry(span, times, closing));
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

const orUnknown = (spans: Span[]): Span[] | null => (spans.length > 0 ? spans : null);

/** The hours common to every reading, or null when they share none. */
const common = (readings: Span[][]): Span[] | null => orUnknown(readings.reduce(intersect));

/** A holiday in the week, where the hours name weekdays and a Saturday or Sunday: what those days have in common. */
function holidayOn(blocks: Block[], day: Day): Span[] | null {
  const [weekday = [], ...weekend] = [day.weekday, 6, 0].map(
    (other) => facilityOn(blocks, { ...day, weekday: other, holiday: false }) ?? [],
  );
  const open = weekend.filter((spans) => spans.length > 0);
  return open.length > 0 ? common([weekday, ...open]) : null;
}

/** `평일 10:00~20:00 / 공휴일 10:00~19:00`: with no other days named, the holidays take in the weekend. */
function namesOnlyHolidaysOff(blocks: Block[]): boolean {
  const named = new Set(blocks.flatMap(({ scope }) => scope.days));
  return named.size === 2 && named.has(WORKING_DAYS) && (named.has(HOLIDAYS) || named.has(DAYS_OFF));
}

/** A facility's spans: none on a day that its hours leave out, and null if it is unsure whether they do. */
function facilityOn(blocks: Block[], day: Day): Span[] | null {
  if (!day.holiday && isWeekend(day.weekday) && namesOnlyHolidaysOff(blocks)) {
    return facilityOn(blocks, { ...day, holiday: true });
  }
  const holding = inForce(blocks, day);
  const [first] = holding;
  if (!first) return [];
  // A vague season that stands beside other seasons takes the months that they leave.
  const fillsYear = blocks.length > 1 && blocks.every(({ scope }) => scope.season.length > 0);
  if (holding.length === 1) {
    if (first.truth === YES || fillsYear) return orUnknown(spansOf(first.rule, day));
    return day.holiday && first.rule.scope.days.includes(WORKING_DAYS) ? holidayOn(blocks, day) : null;
  }
  const readings = holding.map(({ rule }) => spansOf(rule, day));
  const shifts = readings.flat().sort((a, b) => a.from - b.from);
  const areShifts =
    holding.every(({ truth }) => truth === YES) && shifts.every((span, i) => span.from >= (shifts[i - 1]?.to ?? 0));
  return areShifts && shifts.length > 0 ? shifts : common(readings);
}

/** The main facility's hours. A day that they leave out is closed only if no other part is open on it. */
export function spansOn({ main, others }: Schedule, day: Day): Span[] | null {
  const spans = main.length > 0 ? facilityOn(main, day) : null;
  return spans?.length === 0 && inForce(others, day).length > 0 ? null : spans;
}
