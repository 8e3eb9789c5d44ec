import { EVERY_DAY, recurs, without } from './day-set';
import { isHolidayRule } from './moved-rest-days';
import { SIDELINE } from './part-names';
import { has, isA, setsOf, type Token } from './token';

const isTime = (token: Token | undefined): boolean =>
  isA(token, 'range', 'clock', 'always', 'beforeClosing', 'extension');

/** How many tokens at the start of a run without times speak of rest days. Days that lead to times do not. */
function restLength(run: Token[], leadsToTime: boolean): number {
  if (run.length === 0) return 0;
  if (isHolidayRule(run) && !leadsToTime) return run.length;
  const shutsPartOfDay = run.some((token, i) => token.kind === 'partOfDay' && isA(run[i - 1], 'when'));
  if ((shutsPartOfDay || has(run, 'suspended')) && !leadsToTime) return run.length;
  const end = leadsToTime ? run.map(({ kind }) => kind).lastIndexOf('closed') + 1 : run.length;
  const words = run.slice(0, end);
  const isWarning = has(words, 'sometimes') && !setsOf(words).some(recurs);
  return has(words, 'closed') && has(words, 'when') && !has(words, 'break') && !isWarning ? end : 0;
}

/** `(사무국은 토요일 휴무)` closes only a sideline. */
const closesSideline = (run: Token[]): boolean => run[0]?.kind === 'word' && SIDELINE.test(run[0].text);

/** `※ 4월 1일~11월 30일까지 개관`, with no times: the months outside it are closed. */
function outOfSeason(run: Token[]): Token[] {
  const seasons = setsOf(run);
  const isDated = seasons.length > 0 && seasons.every(({ axis, form }) => axis === 'season' && form === 'yearly');
  const words = run.filter((token) => !isA(token, 'when', 'list', 'until'));
  return isDated && words.length === 1 && isA(words[0], 'open')
    ? [{ kind: 'when', set: { ...without(seasons, EVERY_DAY), form: 'yearly' } }, { kind: 'line' }]
    : [];
}

/** `화요일 제외 09:00~18:00`, `Open 24 hr (except Sundays)`: days left out of a text's only hours are rest days. */
function closeExcepted(tokens: Token[]): Token[] {
  const at = tokens.findIndex((token) => isA(token, 'except', 'excluding'));
  if (at < 0 || tokens.filter(isTime).length !== 1 || has(tokens, 'word', 'closed', 'break')) return tokens;
  const beside = isA(tokens[at - 1], 'when') ? has(tokens.slice(at), 'range', 'always') : isA(tokens[at + 1], 'when');
  return beside ? tokens.map((token, i) => (i === at ? { kind: 'closed' } : token)) : tokens;
}

/** Parts the hours from the rest days written among them: `화~일 10:00~17:00 (월요일 휴관)`. */
export function separateRestDays(tokens: Token[]): { hours: Token[]; rest: Token[] } {
  if (!has(tokens, 'when', 'suspended')) return { hours: [...tokens, { kind: 'line' }], rest: [] };
  const hours: Token[] = [];
  const rest: Token[] = [];
  let run: Token[] = [];
  const lastTime = tokens.map(isTime).lastIndexOf(true);
  for (const [i, token] of [...closeExcepted(tokens), { kind: 'line' } as const].entries()) {
    if (isTime(token) || isA(token, 'line', 'note', '(', ')', '[')) {
      const length = restLength(run, isTime(token));
      const opening: Token[] = isHolidayRule(run) ? [{ kind: 'note' }] : [];
      if (length > 0 && !closesSideline(run)) rest.push(...opening, ...run.slice(0, length), { kind: 'line' });
      if (i > lastTime && !isA(tokens[0], 'always')) rest.push(...outOfSeason(run));
      hours.push(...run.slice(length), token);
      run = [];
    } else run.push(token);
  }
  return { hours, rest };
}
