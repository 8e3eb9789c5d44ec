import { MINUTES_PER_DAY } from '../time';
import { type DaySet, perhaps } from './day-set';
import type { Block, Limit, Schedule, Scope } from './schedule';
import { type Heading, LODGING, type Statement } from './statements';
import type { Range } from './token';

const ALL_DAY: Range = { from: 0, to: MINUTES_PER_DAY };

/** A heading in force. A section outlasts its first times; any other heading ends at the next heading. */
type OpenHeading = Heading & { isSection: boolean };

/** A limit, and where it was written. */
interface WrittenLimit {
  limit: Limit;
  statement: Statement;
  after: Block | undefined;
}

interface Reading {
  blocks: Block[];
  /** The innermost section that holds each block. */
  sections: Map<Block, OpenHeading | undefined>;
  headings: OpenHeading[];
  limits: WrittenLimit[];
  /** The limit that the previous statement made, which a bare list of times continues. */
  previous: WrittenLimit | null;
  /** The text gives its hours as entry times, so these open blocks and are no limits. */
  opensByEntry: boolean;
  closed: DaySet[];
  garbled: boolean;
}

function scopeOf(headings: Heading[]): Scope {
  const scope: Scope = { season: [], days: [] };
  for (const heading of headings) if (heading.axis !== 'facility') scope[heading.axis] = heading.sets;
  return scope;
}

const facilityOf = (headings: Heading[]): string =>
  headings.map((heading) => (heading.axis === 'facility' ? heading.name : '')).join('');
const hasDays = (statement: Statement): boolean => statement.headings.some((heading) => heading.axis !== 'facility');
const isNamed = (statement: Statement): boolean => facilityOf(statement.headings) !== '';
const daysOf = ({ headings }: Statement): DaySet[] => Object.values(scopeOf(headings)).flat();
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
function nest(open: OpenHeading[], { headings, sections, inBrackets }: Statement): OpenHeading[] {
  if (headings.length === 0) return open;
  const last = lastOf(open);
  const kept = last && !last.isSection && last.axis !== 'facility' && !inBrackets ? open.slice(0, -1) : open;
  const replaced = kept.findIndex((other) => headings.some((heading) => heading.axis === other.axis));
  return [
    ...(replaced < 0 ? kept : kept.slice(0, replaced)),
    ...headings.map((heading, i) => ({ ...heading, isSection: i < sections || i < headings.length - 1 })),
  ];
}

function addOpening(reading: Reading, statement: Statement, range: Range): void {
  const headings = nest(reading.headings, statement);
  if (!statement.inBrackets) reading.headings = headings;
  const facility = isOvernightStay(range) ? LODGING : facilityOf(headings);
  const last = lastOf(reading.blocks);
  if (last?.facility === facility && !hasDays(statement) && !last.ranges.some((other) => overlaps(other, range))) {
    last.ranges.push(range);
    return;
  }
  const block = { facility, scope: scopeOf(headings), ranges: [range], limits: [] };
  reading.blocks.push(block);
  reading.sections.set(block, lastOf(headings.filter((heading) => heading.isSection)));
}

function addLimit(reading: Reading, statement: Statement, kind: Limit['kind'], values: Partial<Limit>): void {
  const limit = { kind, scope: scopeOf(statement.headings), breaks: [], times: [], ...values };
  reading.previous = { limit, statement, after: lastOf(reading.blocks) };
  reading.limits.push(reading.previous);
}

/** The role of a time that names none but goes on from a limit: `준비시간 평일 15:00~17:00, 주말 16:00~17:00`. */
function roleOf(statement: Statement, previous: WrittenLimit | null): Statement['role'] | 'closing' {
  if (statement.role || !previous || isNamed(statement)) return statement.role;
  const continues = !hasDays(statement) || hasDays(previous.statement) || statement.value.kind === 'clock';
  return continues ? previous.limit.kind : null;
}

function readRange(reading: Reading, statement: Statement, range: Range, role: ReturnType<typeof roleOf>): void {
  const block = lastOf(reading.blocks);
  const isBareAside = !role && statement.inBrackets && statement.headings.length === 0;
  const isBreak =
    statement.role === 'break' ||
    (role === 'break' && couldBeBreak(range, block, 240)) ||
    ((role === 'lunch' || isBareAside) && couldBeBreak(range, block, 120));
  if (!block && role === 'entry') reading.opensByEntry = true;
  const isEntry = role === 'entry' && !reading.opensByEntry && (statement.role !== null || hasDays(statement));
  if (isBreak) addLimit(reading, statement, 'break', { breaks: [range] });
  else if (isEntry) addLimit(reading, statement, 'entry', { times: [minutesOf(range)[1]] });
  else addOpening(reading, statement, range);
}

function readClock(reading: Reading, statement: Statement, at: number, role: ReturnType<typeof roleOf>): void {
  if (role === 'break') reading.garbled ||= statement.role === 'break' && !statement.inNote;
  else if (role === 'entry') addLimit(reading, statement, 'entry', { times: [at] });
  else if (isNamed(statement)) return;
  else if (!hasDays(statement)) {
    if (role === 'until') addLimit(reading, statement, 'entry', { times: [at] });
  } else if (role === 'until' || (statement.inBrackets && at >= 15 * 60)) {
    addLimit(reading, statement, 'closing', { times: [at] });
  } else reading.closed.push(...daysOf(statement).map(perhaps));
}

function read(reading: Reading, statement: Statement): void {
  const { value } = statement;
  const role = roleOf(statement, reading.previous);
  const followsBreak = reading.previous?.limit.kind === 'break';
  reading.previous = null;
  if (value.kind === 'garbled') reading.garbled = true;
  else if (value.kind === 'range') readRange(reading, statement, value.range, role);
  else if (value.kind === 'clock') readClock(reading, statement, value.at, role);
  else if (value.kind === 'beforeClosing') addLimit(reading, statement, 'entry', { times: [-value.minutes] });
  else if (value.kind === 'always') {
    if (!statement.inNote && !statement.inBrackets) addOpening(reading, statement, ALL_DAY);
  } else if (hasDays(statement) && (statement.role === 'break' || followsBreak))
    addLimit(reading, statement, 'break', {});
  else if (
    value.kind === 'except' &&
    !statement.role &&
    (statement.inBrackets || statement.inNote || reading.blocks.length === 0)
  )
    reading.closed.push(...daysOf(statement));
}

/**
 * A limit holds in the block that it follows. It holds in every block if it names its days, and in those of its
 * section that have none of its kind if it trails them all.
 */
function blocksLimitedBy({ limit, statement, after }: WrittenLimit, { blocks, sections, limits }: Reading): Block[] {
  if (!after) return blocks;
  if (limit.kind === 'closing' && statement.inBrackets) return [after];
  if (hasDays(statement))
    return blocks.filter((block) => limit.kind !== 'closing' || block.facility === after.facility);
  const isRelative = limit.times.some((time) => time < 0);
  if (statement.inBrackets && !statement.inNote && !isRelative) return [after];
  const everywhere = statement.inNote || isRelative;
  const section = everywhere ? blocks : blocks.filter((block) => sections.get(block) === sections.get(after));
  if (!isRelative && after !== lastOf(section)) return [after];
  const hasOwn = (block: Block): boolean =>
    limits.some((other) => other.after === block && other.limit.kind === limit.kind);
  return section.filter((block) => block === after || !hasOwn(block));
}

export function parseHours(statements: Statement[]): Schedule {
  const reading: Reading = {
    blocks: [],
    sections: new Map(),
    headings: [],
    limits: [],
    previous: null,
    opensByEntry: false,
    closed: [],
    garbled: false,
  };
  for (const statement of statements) read(reading, statement);
  for (const written of reading.limits) {
    for (const block of blocksLimitedBy(written, reading)) block.limits.push(written.limit);
  }
  const blocks = reading.garbled ? [] : reading.blocks;
  const of = (name: string): Block[] => blocks.filter((block) => block.facility === name);
  const names = [...new Set(blocks.map((block) => block.facility))].filter((name) => name && !name.includes(LODGING));
  return { own: of(''), facilities: names.map(of), closed: reading.closed };
}
