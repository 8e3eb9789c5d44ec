import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import type { Reply } from './caller';
import { SourceFailure, type FailureReason } from './failure';

export interface Page {
  rows: unknown[];
  totalCount: number;
}

const SUCCESS = 0;
const NO_DATA = 3;

/** Any other code is a fault of the gateway or the provider. */
const REASON_BY_CODE: Record<number, FailureReason> = {
  5: 'timeout',
  10: 'badRequest',
  11: 'badRequest',
  12: 'retired',
  20: 'keyRefused',
  21: 'keyRefused',
  22: 'quota',
  23: 'tooFast',
  29: 'blocked',
  30: 'keyRefused',
  31: 'keyRefused',
  32: 'blocked',
  33: 'blocked',
};

const REASON_BY_TEXT: [RegExp, FailureReason][] = [
  [/^(Unauthorized|Forbidden)/, 'keyRefused'],
  [/^API not found/, 'retired'],
  [/^API token quota exceeded/, 'quota'],
  [/^API rate limit exceeded/, 'tooFast'],
  [/^(Unexpected errors|Error (forwarding|receiving))/, 'serviceFault'],
];

const numeric = z.union([z.number(), z.string().regex(/^\d+$/).transform(Number)]);

/** The result code, from the normal envelope, the gateway's own error, or the tourism service's flat one. */
const codeSchema = z.union([
  z
    .object({ response: z.object({ header: z.object({ resultCode: numeric }) }) })
    .transform((reply) => reply.response.header.resultCode),
  z
    .object({ OpenAPI_ServiceResponse: z.object({ cmmMsgHeader: z.object({ returnReasonCode: numeric }) }) })
    .transform((reply) => reply.OpenAPI_ServiceResponse.cmmMsgHeader.returnReasonCode),
  z.object({ resultCode: numeric }).transform((reply) => reply.resultCode),
]);

/** Rows come as an array, or under `item` as an array or a lone object. No rows can be an empty string. */
const rowsSchema = z.union([
  z.array(z.unknown()),
  z.object({ item: z.unknown().optional() }).transform(({ item }) => [item ?? []].flat()),
  z.literal('').transform(() => []),
]);

const successSchema = z.object({ response: z.object({ body: z.object({ items: rowsSchema, totalCount: numeric }) }) });

const xml = new XMLParser({ parseTagValue: false });

/** Errors can come as XML although JSON was asked for. */
function parse(text: string): unknown {
  try {
    return text.startsWith('<') ? xml.parse(text) : JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Reads a data.go.kr reply by its content, since failures also come with HTTP 200. */
export function readPage({ status, text }: Pick<Reply, 'status' | 'text'>): Page {
  const body = text.trim();
  const content = parse(body);
  const code = codeSchema.safeParse(content).data;
  if (code === undefined) {
    const reason = REASON_BY_TEXT.find(([pattern]) => pattern.test(body))?.[1];
    throw new SourceFailure(reason ?? (status === 403 ? 'blocked' : 'garbled'));
  }
  if (code === NO_DATA) return { rows: [], totalCount: 0 };
  if (code !== SUCCESS) throw new SourceFailure(REASON_BY_CODE[code] ?? 'serviceFault');

  const page = successSchema.safeParse(content).data?.response.body;
  if (!page) throw new SourceFailure('garbled');
  return { rows: page.items, totalCount: page.totalCount };
}
