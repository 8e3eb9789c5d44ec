import { MINUTES_PER_DAY } from '../time';
import type { Block, Limit, Scope } from './schedule';
import { type Heading, LODGING, type Statement } from './statements';
import type { Range } from './token';

const ALL_DAY: Range = { from: 0, to: MINUTES_PER_DAY };

/** A heading in force. A section outlasts its first times; any other heading ends at the next heading. */
type OpenHeading = Heading & { isSection: boolean };

interface Reading {
  blocks: Block[];
  headings: OpenHeading[];
  /** The limit that the previous statement made, which a bare list of times continues. */
  limit: { limit: Limit; hasOwnDays: boolean } | null;
  /** Limits that reach beyond the block that they follow. */
  shared: { limit: Limit; own: Partial<Scope>; after: Block | undefined; sure: boolean }[];
}

function scopeOf(headings: Heading[]): Partial<Scope> {
  const scope: Partial<Scope> = {};
  for (const heading of headings) if (heading.axis !== 'facility') scope[heading.axis] = heading.sets;
  return scope;
}

const facilityOf = (headings: Heading[]): string =>
  headings.map((heading) => (heading.axis === 'facility' ? heading.name : '')).join('');
const hasDays = (statement: Statement): boolean => statement.headings.some((heading) => heading.axis !== 'facility');
const lastOf = <Item>(items: Item[]): Item | undefined => items[items.length - 1];
const minutesOf = ({ from, to }: Range): [number, number] => [
  typeof from === 'number' ? from : 360,
  typeof to === 'number' ? to : 1080,
];

function overlaps(a: Range, b: Range): boolean {
  const [[aFrom, aTo], [bFrom, bTo]] = [minutesOf(a), minutesOf(b)];
  return aFrom < bTo && bFrom < aTo;
}

/** Short, and strictly inside the block's hours. */
function couldBeBreak(range: Range, block: Block | undefined, longest: number): boolean {
  const [from, to] = minutesOf(range);
  return to - from <= longest && !!block?.ranges.map(minutesOf).some(([opens, closes]) => opens < from && to < closes);
}

/** `14:00~11:00` is a night's stay, whatever it is called. */
function isOvernightStay(range: Range): boolean {
  const [from, to] = minutesOf(range);
  return from >= 12 * 60 && to >= MINUTES_PER_DAY + 10 * 60;
}

/** A new heading replaces the one on its axis, with all below that. */
function nest(open: OpenHeading[], statement: Statement): OpenHeading[] {
  if (statement.headings.length === 0) return open;
  const last = lastOf(open);
  let nested = last && !last.isSection && last.axis !== 'facility' && !statement.inBrackets ? open.slice(0, -1) : open;
  statement.headings.forEach((heading, i) => {
    const replaced = nested.findIndex((other) => other.axis === heading.axis);
    const isSection = i < statement.sections || i < statement.headings.length - 1;
    nested = [...(replaced < 0 ? nested : nested.slice(0, replaced)), { ...heading, isSection }];
  });
  return nested;
}

function addOpening(reading: Reading, statement: Statement, range: Range): void {
  const headings = nest(reading.headings, statement);
  if (!statement.inBrackets) reading.headings = headings;
  reading.limit = null;
  const facility = isOvernightStay(range) ? LODGING : facilityOf(headings);
  const block = lastOf(reading.blocks);
  const continues = block?.facility === facility && statement.headings.length === 0;
  if (continues && !block.ranges.some((other) => overlaps(other, range))) block.ranges.push(range);
  else
    reading.blocks.push({
      facility,
      scope: { season: [], days: [], ...scopeOf(headings) },
      ranges: [range],
      limits: [],
    });
}

function addLimit(reading: Reading, statement: Statement, kind: Limit['kind'], values: Partial<Limit>): void {
  const block = lastOf(reading.blocks);
  const own = scopeOf(statement.headings);
  const hasOwnDays = hasDays(statement);
  const limit: Limit = { kind, scope: { season: [], days: [] }, breaks: [], times: [], ...values };
  reading.limit = { limit, hasOwnDays };
  const inSection = reading.headings.some((heading) => heading.isSection && heading.axis !== 'facility');
  const isLocal = !statement.inNote && (inSection || statement.inBrackets);
  const isRelative = limit.times.some((time) => time < 0);
  if (!hasOwnDays) block?.limits.push(limit);
  if (hasOwnDays || !isLocal || isRelative)
    reading.shared.push({ limit, own, after: block, sure: hasOwnDays || !block });
}

function readRange(reading: Reading, statement: Statement, range: Range): void {
  const block = lastOf(reading.blocks);
  const previous = reading.limit;
  const inherits = previous && (hasDays(statement) ? previous.hasOwnDays : statement.headings.length === 0);
  const role = statement.role ?? (inherits ? previous.limit.kind : null);
  const isBreak = statement.role === 'break' || (role === 'break' && couldBeBreak(range, block, 240));
  if (isBreak || (role === 'lunch' && couldBeBreak(range, block, 120))) {
    addLimit(reading, statement, 'break', { breaks: [range] });
  } else if (
    role === 'entry' &&
    block &&
    typeof range.to === 'number' &&
    !facilityOf(statement.headings).includes(LODGING) &&
    (!hasDays(statement) || statement.sections > 0 || !statement.role)
  ) {
    addLimit(reading, statement, 'entry', { times: [range.to] });
  } else addOpening(reading, statement, range);
}

function readClock(reading: Reading, statement: Statement, at: number): void {
  const previous = reading.limit?.limit;
  const named = facilityOf(statement.headings) !== '';
  if (statement.role === 'entry' || (!statement.role && !named && previous?.kind === 'entry')) {
    if (statement.role || hasDays(statement)) addLimit(reading, statement, 'entry', { times: [at] });
    else previous?.times.push(at);
  } else if (hasDays(statement) && !named && (statement.role === 'until' || statement.inBrackets)) {
    addLimit(reading, statement, 'closing', { times: [at] });
  } else if (statement.role === 'until' && !named) addLimit(reading, statement, 'entry', { times: [at] });
}

function read(reading: Reading, statement: Statement): void {
  const { value, role } = statement;
  if (value.kind === 'range') readRange(reading, statement, value.range);
  else if (value.kind === 'clock') readClock(reading, statement, value.at);
  else if (value.kind === 'beforeClosing') addLimit(reading, statement, 'entry', { times: [-value.minutes] });
  else if (value.kind === 'always') {
    if (!statement.inNote && !statement.inBrackets) addOpening(reading, statement, ALL_DAY);
  } else if (
    hasDays(statement) &&
    (role === 'break' || (value.kind === 'except' && reading.limit?.limit.kind === 'break'))
  ) {
    addLimit(reading, statement, 'break', {});
  }
}

/** A limit that names its days holds in every block. One that trails the last block holds where none is given. */
function shareLimits({ blocks, shared }: Reading): void {
  const bare = (block: Block, kind: Limit['kind']): boolean => !block.limits.some((limit) => limit.kind === kind);
  const additions = shared.flatMap(({ limit, own, after, sure }) =>
    blocks
      .filter((block) => sure || (after === lastOf(blocks) && bare(block, limit.kind)))
      .map((block) => ({ block, limit: { ...limit, scope: { ...limit.scope, ...own } } })),
  );
  for (const { block, limit } of additions) block.limits.push(limit);
}

/** The blocks that say when a visitor can come: the place's own if it has any, or else its facilities'. */
function forVisitors(blocks: Block[]): Block[] {
  const byDay = blocks.filter((block) => !block.facility.includes(LODGING));
  const own = byDay.filter((block) => block.facility === '');
  return own.some((block) => block.ranges[0] !== ALL_DAY) ? own : byDay;
}

export function parseHours(statements: Statement[]): Block[] {
  const reading: Reading = { blocks: [], headings: [], limit: null, shared: [] };
  for (const statement of statements) read(reading, statement);
  shareLimits(reading);
  return forVisitors(reading.blocks);
}
