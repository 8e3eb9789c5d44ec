import pino, { type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Lines go out in batches, within half a second. A reader that is slow or gone costs log lines, never a request. */
function standardError(): DestinationStream {
  return pino.destination({
    dest: process.stderr.fd,
    sync: false,
    minLength: 4096,
    periodicFlush: 500,
    maxLength: 1_000_000,
  });
}

/** JSON lines. The serializers are allow-lists: a request or an error carries addresses and URLs in its other fields. */
export function createLog(level: LevelWithSilent, destination: DestinationStream = standardError()): Logger {
  const serializers = {
    req: ({ method }: { method: string }) => ({ method }),
    err: ({ name, code, stack }: NodeJS.ErrnoException) => ({ name, code, stack }),
  };
  return pino({ level, serializers, base: null, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
