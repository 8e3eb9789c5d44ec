import type { DaySet } from './day-set';
import { isA, setsOf, type Token } from './token';

export type Role = 'break' | 'lunch' | 'entry' | 'until';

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

export const LODGING = 'lodging';

function addHeading(headings: Heading[], token: Token): void {
  const last = headings[headings.length - 1];
  if (token.kind === 'when') {
    if (last?.axis === token.set.axis) last.sets.push(token.set);
    else headings.push({ axis: token.set.axis, sets: [token.set] });
    return;
  }
  const name = token.kind === 'word' ? token.text : LODGING;
  if (last?.axis === 'facility') last.name += name;
  else headings.push({ axis: 'facility', name });
}

/** The index after the days that follow `휴관일:`. Days that lead to times are not among them. */
function endOfRestList(tokens: Token[], start: number): number {
  let end = start;
  while (isA(tokens[end], 'when', 'list')) end++;
  return isA(tokens[end], 'range', 'always') ? start : end;
}

/** Cuts hours into statements, and sets apart the rest days that they mention. */
export function splitStatements(tokens: Token[]): { statements: Statement[]; closed: DaySet[] } {
  const statements: Statement[] = [];
  const closed: DaySet[] = [];
  let headings: Heading[] = [];
  let role: Role | null = null;
  let sections = 0;
  let depth = 0;
  let inNote = false;
  let outer = { headings, role, sections, count: 0 } as {
    headings: Heading[];
    role: Role | null;
    sections: number;
    count: number;
  };
  const reset = (): void => {
    [headings, role, sections] = [[], null, 0];
  };

  for (let i = 0; i < tokens.length; i++) {
    const token = tokens[i] as Token;
    switch (token.kind) {
      case 'when':
      case 'word':
      case 'lodging':
        addHeading(headings, token);
        break;
      case 'break':
      case 'lunch':
      case 'entry':
        role = token.kind;
        break;
      case 'until':
        role ??= token.kind;
        break;
      case 'closed': {
        const before = headings.slice(sections).flatMap((heading) => (heading.axis === 'facility' ? [] : heading.sets));
        const end = before.length > 0 ? i + 1 : endOfRestList(tokens, i + 1);
        closed.push(...before, ...setsOf(tokens.slice(i + 1, end)));
        i = end - 1;
        reset();
        break;
      }
      case '(':
        if (depth++ === 0) outer = { headings, role, sections, count: statements.length };
        reset();
        break;
      case ')':
        if (depth > 0 && --depth === 0) {
          ({ headings, role, sections } = outer);
        }
        break;
      case 'note':
        inNote = statements.length > 0;
        reset();
        break;
      case '[':
        inNote = false;
        if (sections === 0) reset();
        break;
      case ']':
        sections = headings.length;
        break;
      case 'line':
        if (inNote && tokens[i - 1]?.kind === 'word') reset();
        else sections = headings.length;
        break;
      case 'range':
      case 'clock':
      case 'always':
      case 'beforeClosing':
      case 'none':
      case 'except':
        statements.push({ headings, sections, role, value: token, inBrackets: depth > 0, inNote });
        reset();
        break;
    }
  }
  return { statements, closed };
}
