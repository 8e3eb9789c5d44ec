import { MINUTES_PER_DAY } from '../time';
import { minutesOf } from './ranges';
import { has, isA, type Token } from './token';

/** A check-out less than this long after the check-in is the next day's. */
const SHORTEST_DAY_USE = 4 * 60;

const isTime = (token: Token): boolean => isA(token, 'clock', 'range');

/** The first and last minute of a time, which may be a window: `입실 14:00~22:00`. */
const boundsOf = (time: Token): [number, number] =>
  time.kind === 'range' ? minutesOf(time.range) : time.kind === 'clock' ? [time.at, time.at] : [0, 0];

/** The days and times of the check-in or check-out at `start`. A range after its first time is the place's own. */
function clauseAt(tokens: Token[], start: number): Token[] {
  const after = tokens.slice(start + 1);
  const first = after.findIndex(isTime);
  const end = after.findIndex(
    (token, i) =>
      isA(token, 'checkIn', 'checkOut') || (i > first && isA(token, 'range', 'word', 'lodging', 'note', '[', '(')),
  );
  const clause = end < 0 ? after : after.slice(0, end);
  return clause.slice(0, clause.map(isTime).lastIndexOf(true) + 1);
}

/** `14:00 입실 / 11:00 퇴실`: where every such word follows a time, each swaps places with its time. */
function putWordsFirst(tokens: Token[]): Token[] {
  const isWord = (i: number): boolean => isA(tokens[i], 'checkIn', 'checkOut');
  if (tokens.some((_, i) => isWord(i) && !isA(tokens[i - 1], 'clock'))) return tokens;
  return tokens.map((token, i) => tokens[isWord(i) ? i - 1 : isWord(i + 1) ? i + 1 : i] ?? token);
}

function stayFrom(from: number, checkOut: number): Token[] {
  const to = checkOut < from + SHORTEST_DAY_USE ? checkOut + MINUTES_PER_DAY : checkOut;
  return [{ kind: 'lodging' }, { kind: 'range', range: { from, to } }];
}

/** `입실 15:00 / 퇴실 11:00` becomes `숙박 15:00~익일 11:00`. Of several check-out times, the earliest holds. */
export function joinStays(written: Token[]): Token[] {
  if (!has(written, 'checkIn', 'checkOut')) return written;
  const tokens = putWordsFirst(written);
  const replaced = new Map<Token, Token[]>();
  let checkOut = Infinity;
  for (const [i, word] of [...tokens.entries()].reverse()) {
    if (!isA(word, 'checkIn', 'checkOut')) continue;
    const clause = clauseAt(tokens, i);
    const times = clause.filter(isTime);
    replaced.set(word, [{ kind: 'lodging' }]);
    if (word.kind === 'checkOut' && times.length > 0) {
      checkOut = Math.min(...times.map((time) => boundsOf(time)[1]));
      for (const token of [word, ...times, ...clause.filter(({ kind }) => kind === 'when')]) replaced.set(token, []);
    } else if (checkOut <= MINUTES_PER_DAY) {
      for (const time of times) replaced.set(time, stayFrom(boundsOf(time)[0] % MINUTES_PER_DAY, checkOut));
    }
  }
  return tokens.flatMap((token) => replaced.get(token) ?? token);
}
