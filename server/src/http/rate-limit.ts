import { Refusal } from '@kfan/core';
import type { FastifyInstance, onRequestAsyncHookHandler } from 'fastify';

const WINDOW_MS = { minute: 60_000, hour: 3_600_000 };

/** A hook that lets each client address make `max` requests in each window, counted apart from any other such hook. */
export function limitPer(app: FastifyInstance, max: number, window: keyof typeof WINDOW_MS): onRequestAsyncHookHandler {
  const count = app.createRateLimit({ max, timeWindow: WINDOW_MS[window] });
  return async (request, reply) => {
    const tally = await count(request);
    if (tally.isAllowed || !tally.isExceeded) return;
    reply.header('retry-after', tally.ttlInSeconds);
    const message = `The limit is ${max} of these requests per ${window}. Try again in ${tally.ttlInSeconds} s.`;
    throw new Refusal({ code: 'tooManyRequests', message });
  };
}
