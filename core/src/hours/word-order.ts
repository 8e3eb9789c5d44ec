import { recurs } from './day-set';
import { partsNamed } from './part-names';
import { endOfBracketedDays } from './phrases';
import { has, isA, type Token } from './token';

const isTime = (token: Token | undefined): boolean => isA(token, 'range', 'clock');

/** Whether a chain of times and bracketed days from `start` ends in days, so that each bracket follows its time. */
const daysTrail = (tokens: Token[], start: number): boolean =>
  start >= 0 && (!isTime(tokens[start]) || daysTrail(tokens, endOfBracketedDays(tokens, start + 1)));

/** `15:00~17:00(평일)` becomes `평일 15:00~17:00`, and `준비시간(평일)` loses its brackets. */
function unbracketDays(tokens: Token[]): Token[] {
  const ordered: Token[] = [];
  for (let i = 0; i < tokens.length; i++) {
    const end = endOfBracketedDays(tokens, i);
    if (end < 0) {
      ordered.push(...tokens.slice(i, i + 1));
      continue;
    }
    const follows = isTime(tokens[i - 1]) && daysTrail(tokens, end);
    ordered.splice(ordered.length - Number(follows), 0, ...tokens.slice(i + 1, end - 1));
    i = end - 1;
  }
  return ordered;
}

/** The index after the list of days that begins at `start`. */
function endOfDays(tokens: Token[], start: number): number {
  let end = start;
  while (isA(tokens[end], 'when') || (isA(tokens[end], 'list', 'slash') && isA(tokens[end + 1], 'when'))) end++;
  return end;
}

/** `09:00-18:00 on weekdays, 10:00-17:00 on weekends`: whether the text is all times that each have days after them. */
function allDaysTrail(tokens: Token[]): boolean {
  const shape = tokens.flatMap(({ kind }) => (kind === 'range' || kind === 'when' ? kind[0] : [])).join('');
  return /^(?:rw+){2,}$/.test(shape) && tokens.every((token) => isA(token, 'range', 'when', 'list', 'slash', 'line'));
}

/** `(until 22:00 on Mondays)`, `No break on weekends`: days that lead to no time belong to the limit before them. */
function putDaysFirst(tokens: Token[]): Token[] {
  const ordered = [...tokens];
  const allTrail = allDaysTrail(tokens);
  tokens.forEach((token, i) => {
    const isDenial = token.kind === 'break' && isA(tokens[i - 1], 'none');
    const isLimit = isTime(token) && isA(tokens[i - 1], 'until', 'break', 'entry');
    if (!isDenial && !isLimit && !(allTrail && isTime(token))) return;
    const [start, end] = [allTrail ? i : i - 1, endOfDays(tokens, i + 1)];
    const endsItem = allTrail || isA(tokens[end], ')') || end === tokens.length - 1;
    if (end === i + 1 || !endsItem || (!allTrail && isA(tokens[start - 1], 'when'))) return;
    const limit = tokens.slice(start, i + 1);
    ordered.splice(start, end - start, ...tokens.slice(i + 1, end), ...(isDenial ? limit.reverse() : limit));
  });
  return ordered;
}

/** `08:00~18:00 (축구장)` becomes `축구장 08:00~18:00`, where other hours follow. */
function putPartsFirst(tokens: Token[]): Token[] {
  const [time, open, name, close, ...later] = tokens;
  if (time?.kind !== 'range' || !isA(open, '(') || !name || !isA(close, ')')) return tokens;
  return has(later, 'range', 'always') && partsNamed([name]).length > 0 ? [name, time, ...later] : tokens;
}

/** `하절기(10:00~18:00)`: brackets that open with the times of the name before them set nothing aside. */
function unbracketTimes(tokens: Token[]): Token[] {
  return tokens.filter(
    (token, i) =>
      !(token.kind === '(' && isA(tokens[i - 1], 'when', 'word', 'break', 'lunch', 'entry') && isTime(tokens[i + 1])),
  );
}

/** Where the list of times of one kind that ends before `end` begins. */
function startOfTimes(tokens: Token[], end: number, kind: 'range' | 'clock'): number {
  let start = end;
  if (isA(tokens[start - 1], kind)) start--;
  while (kind === 'clock' && start < end && isA(tokens[start - 1], 'list', 'slash') && isA(tokens[start - 2], kind))
    start -= 2;
  return start;
}

/** `20:30 라스트오더` becomes `라스트오더 20:30`, and likewise for breaks and closing times. */
function putRolesFirst(tokens: Token[]): Token[] {
  const ordered: Token[] = [];
  const followsOnlyRange = (): boolean => !has(ordered.slice(0, -1), 'range');
  tokens.forEach((token, i) => {
    const shuts = isA(token, 'closed', 'except');
    let start = ordered.length;
    if (isA(token, 'entry', 'until')) {
      const bound = isA(ordered[startOfTimes(ordered, start, 'clock') - 1], 'entry');
      if (!bound) start = startOfTimes(ordered, start, 'clock');
      const endsOwnLine =
        isA(ordered.at(-1), 'range') && isA(ordered.at(-2), 'line', '(') && isA(tokens[i + 1], 'line', ')');
      if (token.kind === 'entry' && endsOwnLine && !followsOnlyRange()) start = startOfTimes(ordered, start, 'range');
    } else if (isA(token, 'break', 'lunch', 'closed', 'except')) {
      const next = tokens.slice(i + 1, i + 6).find((later) => !isA(later, 'when', 'list', '('));
      const leadsTimes = isA(next, 'range', 'none') && !shuts;
      if (!leadsTimes && (shuts || !followsOnlyRange())) start = startOfTimes(ordered, start, 'range');
    }
    ordered.splice(
      start,
      0,
      shuts && (start < ordered.length || isA(tokens[i + 1], 'range')) ? { kind: 'break' } : token,
    );
  });
  return ordered;
}

/** `(공휴일 정상영업)` and `(동절기 유동적)` remark on their days, where `(평일 운영)` keeps the hours to them. */
function endsRemark(token: Token, before: Token | undefined, after: Token | undefined): boolean {
  if (!isA(after, ')')) return false;
  const isSpecialDay = before?.kind === 'when' && before.set.axis === 'days' && !recurs(before.set);
  return token.kind === 'sometimes' || (token.kind === 'open' && (isSpecialDay || isA(before, 'open')));
}

/** `17:00까지 입장`: only the entry says what the time is. */
function dropSpareWords(tokens: Token[]): Token[] {
  const kept = tokens.filter(
    (token, i) =>
      !isA(token, 'open', 'weekly', 'nextDay', 'sometimes', 'partOfDay', 'only') ||
      endsRemark(token, tokens[i - 1], tokens[i + 1]),
  );
  return kept.filter(
    (token, i) => !(token.kind === 'until' && (isA(kept[i + 1], 'entry') || isA(kept[i - 1], 'entry'))),
  );
}

/** Brings hours into one order, in which days and roles come before the times that they describe. */
export function inReadingOrder(tokens: Token[]): Token[] {
  const kept = putPartsFirst(dropSpareWords(tokens));
  return putRolesFirst(unbracketTimes(has(kept, 'when') ? unbracketDays(putDaysFirst(kept)) : kept));
}
