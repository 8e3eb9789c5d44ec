import { MINUTES_PER_DAY } from '../time';
import { type DaySet, perhaps } from './day-set';
import { attachLimits, type Layout, type WrittenLimit } from './limit-reach';
import { couldBeBreak, isOvernightStay, minutesOf, overlaps } from './ranges';
import type { Block, Limit, Schedule } from './schedule';
import { daysOf, facilityOf, hasDays, type Heading, isNamed, LODGING, scopeOf, type Statement } from './statements';
import type { Range } from './token';

const ALL_DAY: Range = { from: 0, to: MINUTES_PER_DAY };

/** A heading in force. A section outlasts its first times; any other heading ends at the next heading. */
type OpenHeading = Heading & { isSection: boolean };

type TimeRole = Statement['role'] | Limit['kind'];

interface Reading extends Layout {
  headings: OpenHeading[];
  /** The limit that the previous statement made, which a bare list of times continues. */
  previous: WrittenLimit | null;
  /** The text gives its hours as entry times, so these open blocks and are no limits. */
  opensByEntry: boolean;
  closed: DaySet[];
  garbled: boolean;
}

/** A new heading replaces the one on its axis, with all below that. */
function nest(open: OpenHeading[], { headings, sections, inBrackets }: Statement): OpenHeading[] {
  if (headings.length === 0) return open;
  const last = open.at(-1);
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
  const last = reading.blocks.at(-1);
  if (last?.facility === facility && !hasDays(statement) && !last.ranges.some((other) => overlaps(other, range))) {
    last.ranges.push(range);
    return;
  }
  const block = { facility, scope: scopeOf(headings), ranges: [range], limits: [] };
  reading.blocks.push(block);
  reading.sections.set(block, headings.filter((heading) => heading.isSection).at(-1));
}

function addLimit(reading: Reading, statement: Statement, kind: Limit['kind'], values: Partial<Limit>): void {
  const limit = { kind, scope: scopeOf(statement.headings), breaks: [], times: [], ...values };
  reading.previous = { limit, statement, after: reading.blocks.at(-1) };
  reading.limits.push(reading.previous);
}

/** The role of a time that names none but goes on from a limit: `준비시간 평일 15:00~17:00, 주말 16:00~17:00`. */
function roleOf(statement: Statement, previous: WrittenLimit | null): TimeRole {
  if (statement.role || !previous || isNamed(statement)) return statement.role;
  if (statement.value.kind !== previous.statement.value.kind) return null;
  const continues = !hasDays(statement) || hasDays(previous.statement) || statement.value.kind === 'clock';
  return continues ? previous.limit.kind : null;
}

function readRange(reading: Reading, statement: Statement, range: Range, role: TimeRole): void {
  const block = reading.blocks.at(-1);
  const isBareAside = !role && statement.inBrackets && statement.headings.length === 0;
  const isBreak =
    statement.role === 'break' ||
    (role === 'break' && couldBeBreak(range, block, 240)) ||
    ((role === 'lunch' || isBareAside) && couldBeBreak(range, block, 120));
  if (!block && role === 'entry') reading.opensByEntry = true;
  const isEntry =
    role === 'entry' && !reading.opensByEntry && !isNamed(statement) && (statement.role !== null || hasDays(statement));
  if (isBreak) addLimit(reading, statement, 'break', { breaks: [range] });
  else if (isEntry) addLimit(reading, statement, 'entry', { times: [minutesOf(range)[1]] });
  else addOpening(reading, statement, range);
}

function readClock(reading: Reading, statement: Statement, at: number, role: TimeRole): void {
  if (role === 'break') reading.garbled ||= statement.role === 'break' && !statement.inNote;
  else if (role === 'entry') addLimit(reading, statement, 'entry', { times: [at] });
  else if (isNamed(statement)) return;
  else if (!hasDays(statement)) {
    if (role === 'until') addLimit(reading, statement, 'entry', { times: [at] });
  } else if (role === 'until' || (statement.inBrackets && at >= 15 * 60)) {
    addLimit(reading, statement, 'closing', { times: [at] });
  } else reading.closed.push(...daysOf(statement).map(perhaps));
}

/** `주말은 준비시간 없음` lifts a break, and `(공휴일 제외)` shuts the days that it names. */
function readDenial(reading: Reading, statement: Statement, followsBreak: boolean): void {
  const { value, role, inBrackets, inNote } = statement;
  const qualifiesHours = inBrackets || inNote || reading.blocks.length === 0;
  if (hasDays(statement) && (role === 'break' || followsBreak)) addLimit(reading, statement, 'break', {});
  else if (value.kind === 'except' && !role && qualifiesHours) reading.closed.push(...daysOf(statement));
}

function read(reading: Reading, statement: Statement): void {
  const { value } = statement;
  const { previous } = reading;
  reading.previous = null;
  switch (value.kind) {
    case 'range':
      return readRange(reading, statement, value.range, roleOf(statement, previous));
    case 'clock':
      return readClock(reading, statement, value.at, roleOf(statement, previous));
    case 'beforeClosing':
      return addLimit(reading, statement, 'entry', { times: [-value.minutes] });
    case 'always':
      if (!statement.inNote && !statement.inBrackets) addOpening(reading, statement, ALL_DAY);
      return;
    case 'garbled':
      reading.garbled = true;
      return;
    default:
      return readDenial(reading, statement, previous?.limit.kind === 'break');
  }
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
  attachLimits(reading);
  const blocks = reading.garbled ? [] : reading.blocks;
  const of = (name: string): Block[] => blocks.filter((block) => block.facility === name);
  const names = [...new Set(blocks.map((block) => block.facility))].filter((name) => name && !name.includes(LODGING));
  return { own: of(''), facilities: names.map(of), closed: reading.closed };
}
