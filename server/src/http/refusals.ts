import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { Refusal, type RefusalBody, type RefusalCode } from '@kfan/core';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isBusy } from '../store/database';

export const MAX_JSON_BYTES = 16_384;

const STATUS: Record<RefusalCode, number> = {
  invalidRequest: 400,
  unknownId: 404,
  notFound: 404,
  tooLarge: 413,
  notAnImage: 415,
  dateOutOfRange: 422,
  allSpotsClosed: 422,
  tooManyPixels: 422,
  tooManyRequests: 429,
  queueFull: 429,
  internal: 500,
  rateUnavailable: 503,
};

type Detail = RefusalBody['error'];

function invalid(field: string, fault: string): Detail {
  return { code: 'invalidRequest', field, message: `${field} ${fault}.` };
}

/** Fastify's own refusals, by error code. */
const FRAMEWORK_REFUSALS: Record<string, Detail> = {
  FST_ERR_CTP_BODY_TOO_LARGE: { code: 'tooLarge', field: 'body', message: `body is over ${MAX_JSON_BYTES} bytes.` },
  FST_ERR_CTP_INVALID_JSON_BODY: invalid('body', 'is not valid JSON'),
  FST_ERR_CTP_EMPTY_JSON_BODY: invalid('body', 'is empty'),
  FST_ERR_CTP_INVALID_CONTENT_LENGTH: invalid('body', 'is not UTF-8 text of the stated Content-Length'),
  FST_ERR_CTP_INVALID_MEDIA_TYPE: invalid(
    'Content-Type',
    'must be application/json, or multipart/form-data for a photo',
  ),
};

function describe(error: FastifyError): [status: number, detail: Detail] {
  if (error instanceof Refusal) return [STATUS[error.detail.code], error.detail];
  if (isBusy(error)) return [503, { code: 'internal', message: 'The store is busy. Try again in a moment.' }];
  const status = error.statusCode ?? 500;
  if (status >= 500) return [500, { code: 'internal', message: 'Something went wrong on our side.' }];
  const general: Detail = { code: 'invalidRequest', message: `The request was refused: ${STATUS_CODES[status]}.` };
  return [status, FRAMEWORK_REFUSALS[error.code] ?? general];
}

/** Answers any error in the one refusal shape. Only faults of ours are logged. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const [status, detail] = describe(error);
  if (detail.code === 'internal') request.log.error({ err: error }, 'request failed');
  void reply.status(status).type('application/json').send({ error: detail });
}

const CLIENT_ERRORS: Record<string, [status: number, detail: Detail]> = {
  HPE_HEADER_OVERFLOW: [431, { code: 'tooLarge', message: 'The URL or the headers are too long.' }],
  ERR_HTTP_REQUEST_TIMEOUT: [408, { code: 'invalidRequest', message: 'The request took too long to arrive.' }],
};

/** Answers bytes that never became a request. */
export function answerClientError(error: ConnectionError, socket: Socket): void {
  const [status, detail] = CLIENT_ERRORS[error.code] ?? [400, invalid('request', 'is not valid HTTP')];
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nContent-Type: application/json\r\nConnection: close`;
  if (socket.writable) socket.write(`${head}\r\n\r\n${JSON.stringify({ error: detail })}`);
  socket.destroy();
}
