import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** One line a request, with the route's pattern in place of the URL, which holds ids and the query. */
export class RequestLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    reply.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
  }

  /** Fastify's own line quotes the URL. */
  override headersAlreadySent(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    reply.log.warn({ route: request.routeOptions.url }, 'reply was already sent');
  }
}
