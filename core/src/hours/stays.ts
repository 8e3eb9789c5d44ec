import { MINUTES_PER_DAY } from '../time';
import { has, isA, type Token } from './token';

/** A check-out less than this long after the check-in is the next day's. */
const SHORTEST_DAY_USE = 4 * 60;

/** The check-in or check-out at `start`, with its days and times. It ends at whatever speaks of something else. */
function clauseAt(tokens: Token[], start: number): Token[] {
  const after = tokens.slice(start + 1);
  const first = after.findIndex((token) => isA(token, 'clock', 'range'));
  const end = after.findIndex(
    (token, i) => isA(token, 'checkIn', 'checkOut') || (i > first && isA(token, 'word', 'lodging', 'note', '[', '(')),
  );
  return end < 0 ? after : after.slice(0, end);
}

function stayFrom(token: Token, checkOut: number): Token[] {
  const from = token.kind === 'range' ? token.range.from : token.kind === 'clock' ? token.at : null;
  if (typeof from !== 'number' || from >= MINUTES_PER_DAY || checkOut > MINUTES_PER_DAY) return [];
  const to = checkOut < from + SHORTEST_DAY_USE ? checkOut + MINUTES_PER_DAY : checkOut;
  return [{ kind: 'lodging' }, { kind: 'range', range: { from, to } }];
}

/** `입실 15:00 / 퇴실 11:00` becomes `숙박 15:00~익일 11:00`. Of several check-out times, the earliest holds. */
export function joinStays(tokens: Token[]): Token[] {
  if (!has(tokens, 'checkIn', 'checkOut')) return tokens;
  const replaced = new Map<Token, Token[]>();
  let checkOut = Infinity;
  for (const [i, token] of [...tokens.entries()].reverse()) {
    if (!isA(token, 'checkIn', 'checkOut')) continue;
    const clause = clauseAt(tokens, i);
    replaced.set(token, [{ kind: 'lodging' }]);
    if (token.kind === 'checkOut') {
      const times = clause.flatMap((part) => (part.kind === 'clock' ? part.at : []));
      if (times.length === 0) continue;
      checkOut = Math.min(...times);
      const said = clause.slice(0, clause.map(({ kind }) => kind).lastIndexOf('clock') + 1);
      for (const part of [token, ...said]) if (isA(part, 'checkOut', 'when', 'clock')) replaced.set(part, []);
    } else {
      // Only the first time can be a window for arriving. A later range is the place's own hours.
      const first = clause.find((part) => isA(part, 'clock', 'range'));
      for (const part of clause) {
        const stay = part === first || part.kind === 'clock' ? stayFrom(part, checkOut) : [];
        if (stay.length > 0) replaced.set(part, stay);
      }
    }
  }
  return tokens.flatMap((token) => replaced.get(token) ?? token);
}
