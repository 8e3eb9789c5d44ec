import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';

/**
 * A hook that lets one request through in each turn of the event loop, in order of arrival. Node accepts one new
 * connection a turn, so if a turn planned for every open connection, each newcomer would wait for all of them again.
 */
export function takeTurns(): () => Promise<void> {
  const inLine = pLimit(1);
  return () => inLine(() => nextTurn());
}
