import { type DaySet, perhaps } from './day-set';
import { byFacility, nightStayOf } from './facilities';
import { attachLimits, type Layout, type WrittenLimit } from './limit-reach';
import { ALL_DAY, closingOf, couldBeBreak, isOvernightStay, minutesOf, overlaps } from './ranges';
import type { Limit, Schedule } from './schedule';
import { daysOf, facilityOf, hasDays, type Heading, isNamed, scopeOf, STAY, type Statement } from './statements';
import type { Range } from './token';

/** A heading in force. A section outlasts its first times; any other heading ends at the next heading. */
type OpenHeading = Heading & { isSection: boolean };

type TimeRole = Statement['role'] | Limit['kind'];

interface Reading extends Layout {
  headings: OpenHeading[];
  /** The limit that the previous statement made, which a bare list of times continues. */
  previous: WrittenLimit | null;
  /** The previous statement was a start time of some named part, which a bare list of times continues. */
  listsPart: boolean;
  /** The text gives its hours as entry times, so these open blocks and are no limits. */
  opensByEntry: boolean;
  namesStay: boolean;
  closed: DaySet[];
  garbled: boolean;
}

/** The headings that stand above the first on one of these axes. */
function above(headings: OpenHeading[], ...axes: Heading['axis'][]): OpenHeading[] {
  const first = headings.findIndex(({ axis }) => axes.includes(axis));
  return first < 0 ? headings : headings.slice(0, first);
}

/** A new heading replaces the one on its axis, with all below that. */
function nest(open: OpenHeading[], { headings, sections, inBrackets }: Statement): OpenHeading[] {
  if (headings.length === 0) return open;
  if (headings[0]?.axis === 'facility' && headings[0].name === '') open = [];
  const last = open.at(-1);
  const kept = last && !last.isSection && last.axis !== 'facility' && !inBrackets ? open.slice(0, -1) : open;
  return [
    ...above(kept, ...headings.map(({ axis }) => axis)),
    ...headings.map((heading, i) => ({ ...heading, isSection: i < sections || i < headings.length - 1 })),
  ];
}

const isNight = ({ headings }: Statement): boolean => facilityOf(headings) === '야간';
const namesPart = (statement: Statement): boolean => isNamed(statement) && !(isNight(statement) && hasDays(statement));

function addOpening(reading: Reading, statement: Statement, range: Range): void {
  const last = reading.blocks.at(-1);
  const isNightShift = isNight(statement) && !hasDays(statement) && last !== undefined;
  const headings = isNightShift ? reading.headings : nest(reading.headings, statement);
  const name = facilityOf(headings);
  // With days and no name, it is one long night among a kitchen's shorter ones.
  const isStay = isOvernightStay(range) && (name !== '' || !hasDays(statement) || last?.facility === STAY);
  if (isStay && statement.inBrackets && last) return;
  reading.namesStay ||= isStay && name !== '';
  // Daytime hours after a night's stay are not the lodging's.
  if (!statement.inBrackets) reading.headings = isStay ? above(headings, 'facility') : headings;
  const facility = isStay ? STAY : name;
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
  const isBare = !role && statement.headings.length === 0;
  const isBreak =
    statement.role === 'break' ||
    (role === 'break' && couldBeBreak(range, block, 240)) ||
    ((role === 'lunch' || (isBare && statement.inBrackets)) && couldBeBreak(range, block, 120)) ||
    (isBare && minutesOf(range)[0] >= 14 * 60 && couldBeBreak(range, block, 180));
  if (!block && role === 'entry') reading.opensByEntry = true;
  const isEntry =
    role === 'entry' && !reading.opensByEntry && !isNamed(statement) && (statement.role !== null || hasDays(statement));
  // `금, 토 야간개장 18:00~21:00` goes on from the day's hours.
  const [from, to] = minutesOf(range);
  const runsOn = block && isNight(statement) && hasDays(statement) && reading.blocks.every((b) => closingOf(b) >= from);
  if (runsOn) addLimit(reading, statement, 'closing', { times: [to] });
  else if (isBreak) addLimit(reading, statement, 'break', { breaks: [range] });
  else if (isEntry) addLimit(reading, statement, 'entry', { times: [to] });
  else addOpening(reading, statement, range);
}

function readClock(reading: Reading, statement: Statement, at: number, role: TimeRole): void {
  if (role === 'break') reading.garbled ||= statement.role === 'break' && !statement.inNote;
  else if (role === 'entry') addLimit(reading, statement, 'entry', { times: [at] });
  else if (reading.listsPart) return;
  else if (!hasDays(statement)) {
    if (role === 'until') addLimit(reading, statement, 'entry', { times: [at] });
  } else if (role === 'from') addLimit(reading, statement, 'opening', { times: [at] });
  else if (role === 'until' || (statement.inBrackets && at >= 15 * 60)) {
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

function read(reading: Reading, written: Statement): void {
  const { value } = written;
  const { previous } = reading;
  reading.previous = null;
  const role = roleOf(written, previous);
  const followsPart = reading.listsPart;
  reading.listsPart = value.kind === 'clock' && role !== 'entry' && (namesPart(written) || (followsPart && !role));
  // `마지막 주문(평일) 14:40, 19:20`: a later time in a list keeps the days of the first.
  const continuesList = previous && role === 'entry' && !written.role && value.kind === 'clock' && !hasDays(written);
  const statement = continuesList ? { ...written, headings: previous.statement.headings } : written;
  switch (value.kind) {
    case 'range':
      return readRange(reading, statement, value.range, role);
    case 'clock':
      return readClock(reading, statement, value.at, role);
    case 'beforeClosing':
      return addLimit(reading, statement, 'entry', { times: [-value.minutes] });
    case 'extension':
      if (hasDays(statement) && (value.minutes < 0 || !isNamed(statement)))
        addLimit(reading, statement, 'extension', { times: [value.minutes] });
      return;
    case 'always':
      if (!statement.inNote && !statement.inBrackets) addOpening(reading, statement, ALL_DAY);
      return;
    case 'garbled':
      reading.garbled = true;
      return;
    default:
      if (!followsPart) readDenial(reading, statement, previous?.limit.kind === 'break');
  }
}

/** `없음 (육상장 05:00~22:00)`: a place that says it has no hours, and then gives a part's, is always open. */
function withNoSetHours(statements: Statement[]): Statement[] {
  const [first, second] = statements;
  if (first?.value.kind !== 'none' || first.role || hasDays(first) || !second || !isNamed(second)) return statements;
  return [{ ...first, value: { kind: 'always' } }, ...statements.slice(1)];
}

export function parseHours(statements: Statement[]): Schedule {
  const reading: Reading = {
    blocks: [],
    sections: new Map(),
    headings: [],
    limits: [],
    previous: null,
    listsPart: false,
    opensByEntry: false,
    namesStay: false,
    closed: [],
    garbled: false,
  };
  for (const statement of withNoSetHours(statements)) read(reading, statement);
  attachLimits(reading);
  const { main, others } = byFacility(reading.garbled ? [] : reading.blocks);
  return { main, others, nightStay: nightStayOf(main, reading.namesStay), closed: reading.closed };
}
