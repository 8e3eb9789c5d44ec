import type { DaySet } from './day-set';
import { partsNamed } from './part-names';
import type { Scope } from './schedule';
import { isA, type Token } from './token';

export type Role = 'break' | 'lunch' | 'entry' | 'from' | 'until';

/** A facility's name, or days, that stand before times. */
export type Heading = { axis: 'facility'; name: string } | { axis: DaySet['axis']; sets: DaySet[] };

/** One time, with all that was said since the time before it. */
export interface Statement {
  headings: Heading[];
  /** How many of the headings stand in square brackets or on a line above, and so open a section. */
  sections: number;
  role: Role | null;
  value: Token;
  inBrackets: boolean;
  inNote: boolean;
}

/** Stands in a facility's name for any word that means lodging. */
export const LODGING = 'lodging';
/** Parts the names of facilities that share their times. */
export const LISTED = '/';
/** The facility of every night's stay, whatever it is called. */
export const STAY = 'stay';

export function scopeOf(headings: Heading[]): Scope {
  const scope: Scope = { season: [], days: [] };
  for (const heading of headings) if (heading.axis !== 'facility') scope[heading.axis] = heading.sets;
  return scope;
}

export const facilityOf = (headings: Heading[]): string =>
  headings.map((heading) => (heading.axis === 'facility' ? heading.name : '')).join('');
export const hasDays = (statement: Statement): boolean =>
  statement.headings.some((heading) => heading.axis !== 'facility');
export const isNamed = (statement: Statement): boolean => facilityOf(statement.headings) !== '';
export const daysOf = ({ headings }: Statement): DaySet[] => Object.values(scopeOf(headings)).flat();

/** `금, 토, 성수기`: a vague season in a list of days is one more alternative, and does not narrow them. */
const areAlternatives = (sets: DaySet[]): boolean =>
  sets.every(({ axis, form }) => axis === 'days' || form === 'namedSeason');

function addHeading(headings: Heading[], token: Token, isListed: boolean): void {
  const last = headings[headings.length - 1];
  if (token.kind === 'when') {
    if (last?.axis === token.set.axis) last.sets.push(token.set);
    else if (last && last.axis !== 'facility' && isListed && areAlternatives([...last.sets, token.set])) {
      headings[headings.length - 1] = { axis: 'days', sets: [...last.sets, token.set] };
    } else headings.push({ axis: token.set.axis, sets: [token.set] });
    return;
  }
  const name = token.kind === 'word' ? token.text : LODGING;
  if (last?.axis !== 'facility') headings.push({ axis: 'facility', name });
  else last.name += isListed ? LISTED + name : name;
}

/** What has been said since the last time. */
type Pending = Pick<Statement, 'headings' | 'sections' | 'role'>;

const nothing = (): Pending => ({ headings: [], sections: 0, role: null });

/** Cuts hours in reading order into statements. */
export function splitStatements(tokens: Token[]): Statement[] {
  const statements: Statement[] = [];
  const outsideBrackets: Pending[] = [];
  let pending = nothing();
  let inNote = false;

  tokens.forEach((token, i) => {
    switch (token.kind) {
      case 'when':
      case 'word':
      case 'lodging':
        addHeading(pending.headings, token, isA(tokens[i - 1], 'list', 'slash'));
        break;
      case 'break':
      case 'lunch':
      case 'entry':
      case 'from':
        pending.role = token.kind;
        break;
      case 'until':
        pending.role ??= token.kind;
        break;
      case '(':
        outsideBrackets.push(pending);
        pending = nothing();
        break;
      case ')':
        pending = outsideBrackets.pop() ?? pending;
        break;
      case 'note':
        // Under a heading of days, the mark is only a bullet.
        if (!inNote && pending.sections > 0 && !facilityOf(pending.headings)) break;
        inNote ||= statements.length > 0 && outsideBrackets.length === 0;
        pending = nothing();
        break;
      case '[':
        if (pending.sections === 0 && pending.headings.length > 0) pending = nothing();
        if (isA(tokens[i - 1], 'entry', 'break')) pending.role = null;
        inNote = false;
        break;
      case ']':
        // `[일일개장]` names no facility, and so returns to the place as a whole.
        if (pending.headings.length === 0 && !pending.role) pending.headings.push({ axis: 'facility', name: '' });
        // `[준비시간]` is a section of its own, and so speaks of all the hours before it.
        inNote = pending.headings.length === 0 && pending.role === 'break';
        pending.sections = pending.headings.length;
        break;
      case 'line':
        // A note's words are a remark, unless they name a part of the place and so make the mark a bullet.
        if (inNote && isA(tokens[i - 1], 'word') && partsNamed(tokens.slice(i - 1, i)).length === 0)
          pending = nothing();
        else pending.sections = pending.headings.length;
        break;
      case 'range':
      case 'clock':
      case 'always':
      case 'beforeClosing':
      case 'extension':
      case 'none':
      case 'except':
      case 'garbled':
        statements.push({ ...pending, value: token, inBrackets: outsideBrackets.length > 0, inNote });
        pending = nothing();
        break;
    }
  });
  return statements;
}
