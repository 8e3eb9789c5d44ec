import { isHolidayRule } from './moved-rest-days';
import { has, isA, type Token } from './token';

const isTime = (token: Token | undefined): boolean =>
  isA(token, 'range', 'clock', 'always', 'beforeClosing', 'extension');

/** How many tokens at the start of a run without times speak of rest days. Days that lead to times do not. */
function restLength(run: Token[], leadsToTime: boolean): number {
  if (isHolidayRule(run) && !leadsToTime) return run.length;
  if (has(run, 'suspended') && !leadsToTime) return run.length;
  const end = leadsToTime ? run.map(({ kind }) => kind).lastIndexOf('closed') + 1 : run.length;
  const words = run.slice(0, end);
  return has(words, 'closed') && has(words, 'when') && !has(words, 'break', 'sometimes') ? end : 0;
}

/** Parts the hours from the rest days written among them: `화~일 10:00~17:00 (월요일 휴관)`. */
export function separateRestDays(tokens: Token[]): { hours: Token[]; rest: Token[] } {
  const hours: Token[] = [];
  const rest: Token[] = [];
  let run: Token[] = [];
  for (const token of [...tokens, { kind: 'line' } as const]) {
    if (isTime(token) || isA(token, 'line', 'note', '(', ')', '[')) {
      const length = restLength(run, isTime(token));
      if (length > 0) rest.push(...run.slice(0, length), { kind: 'line' });
      hours.push(...run.slice(length), token);
      run = [];
    } else run.push(token);
  }
  return { hours, rest };
}
