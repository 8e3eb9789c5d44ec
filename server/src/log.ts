import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** JSON lines. The serializers are allow-lists: a request or an error carries addresses and URLs in its other fields. */
export function createLog(level: LevelWithSilent, destination: DestinationStream = process.stderr): Logger {
  const serializers = {
    req: ({ method }: { method: string }) => ({ method }),
    err: ({ name, code, stack }: NodeJS.ErrnoException) => ({ name, code, stack }),
  };
  return pino({ level, serializers, base: null, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
