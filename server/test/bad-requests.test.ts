import { writeFileSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { catalogue, plannableDates, refusalSchema } from '@kfan/core';
import * as fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { startServer, type RunningServer } from '../src/server';
import { NOW, request, scratchDir } from './support/app';
import { standIn } from './support/kfan';
import { picture, upload } from './support/photos';

const RUNS = { seed: 20270106, numRuns: 400 };

let server: RunningServer;

async function serve(settings: Record<string, string> = {}) {
  const [KFAN_DATA_DIR, KFAN_WEB_DIR] = [scratchDir(), scratchDir()];
  writeFileSync(join(KFAN_WEB_DIR, 'index.html'), '<p>app');
  const env = { KFAN_DATA_DIR, KFAN_WEB_DIR, PORT: '0', KFAN_RATE_LIMIT: '0', KFAN_LOG: 'silent' };
  server = await startServer({ env: { ...env, ...settings }, now: () => NOW });
  onTestFinished(server.close);
}

interface Sent {
  method?: string;
  path: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
}

/** Sends the path as it is over a real socket. The answer must be a success, or a 4xx in the refusal shape. */
async function expectAnswer({ body = '', headers, ...options }: Sent) {
  const { status, answer } = await new Promise<{ status: number; answer: string }>((resolve, reject) => {
    const sized = { ...headers, 'content-length': Buffer.byteLength(body) };
    httpRequest(server.url, { ...options, headers: sized, signal: AbortSignal.timeout(30_000) }, (response) => {
      text(response).then((answer) => resolve({ status: response.statusCode!, answer }), reject);
    })
      .on('error', reject)
      .end(body);
  });
  if (status < 400) return;
  const { code } = refusalSchema.parse(JSON.parse(answer)).error;
  if (code !== 'rateUnavailable') expect(status, answer).toBeLessThan(500);
}

const odd = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('', '__proto__', 'constructor', '0000-00-00', '9999-12-31', '24:00', "' OR 1=1 --", 'x'.repeat(500)),
);
const idOf = (items: { id: string }[]) => fc.constantFrom(...items.map(({ id }) => id));
const date = fc.constantFrom(...plannableDates(NOW));
const clock = fc.constantFrom('00:00', '07:00', '12:34', '15:00', '23:59');
const refId = fc.oneof(idOf(catalogue.spots), fc.constantFrom(...catalogue.starterPlaces.map((p) => p.contentId)));

/** Valid fields in unlikely combinations, with up to one of them spoiled. */
function spoiled(fields: Record<string, fc.Arbitrary<unknown>>, junk: fc.Arbitrary<unknown>) {
  const change = fc.dictionary(fc.constantFrom(...Object.keys(fields)), junk, { maxKeys: 1 });
  return fc.tuple(fc.record(fields), change).map(([valid, changed]) => ({ ...valid, ...changed }));
}

/** `bytes` with a few stretches overwritten or cut out. */
function damaged(bytes: Buffer) {
  const edit = fc.tuple(fc.nat(bytes.length), fc.nat(40), fc.uint8Array({ maxLength: 8 }));
  return fc
    .array(edit, { minLength: 1, maxLength: 3 })
    .map((edits) =>
      edits.reduce((now, [at, cut, put]) => Buffer.concat([now.subarray(0, at), put, now.subarray(at + cut)]), bytes),
    );
}

test.for(['no keys', 'live data'])('POST /plan, with %s', async (mode) => {
  await serve(mode === 'live data' ? (await standIn(() => NOW)).env : {});
  const fields = {
    titleId: idOf(catalogue.titles),
    startPlaceId: idOf(catalogue.startPlaces),
    length: fc.constantFrom('half', 'full'),
    date,
    startTime: clock,
    seed: fc.nat(),
    avoid: fc.array(fc.oneof(refId, odd)),
  };
  const bodies = fc.oneof(
    spoiled(fields, fc.oneof(odd, fc.jsonValue())).map((body) => JSON.stringify(body)),
    fc.oneof(fc.json(), damaged(Buffer.from(JSON.stringify(request)))),
  );
  const headers = { 'content-type': 'application/json' };
  await fc.assert(
    fc.asyncProperty(bodies, (body) => expectAnswer({ method: 'POST', path: '/plan', headers, body })),
    RUNS,
  );
});

test('GET /swap', async () => {
  await serve();
  const fields = {
    titleId: idOf(catalogue.titles),
    refId,
    date,
    arrive: clock,
    exclude: fc.array(refId).map(String),
    only: fc.constantFrom('fanspot', 'sight', 'restaurant', 'cafe'),
  };
  const paths = fc
    .tuple(spoiled(fields, odd), fc.constantFrom('', '', '', '&exclude=1', '&date=%', '&refId[]=1'))
    .map(([query, extra]) => `/swap?${new URLSearchParams(query as Record<string, string>)}${extra}`);
  await fc.assert(
    fc.asyncProperty(paths, (path) => expectAnswer({ path })),
    RUNS,
  );
});

test('POST /photos', async () => {
  await serve();
  const jpeg = await picture().jpeg().toBuffer();
  const { headers, body: whole } = await upload(jpeg);
  const forms = fc.oneof(
    damaged(whole).map(async (body) => ({ headers, body })),
    fc.nat(whole.length).map(async (end) => ({ headers, body: whole.subarray(0, end) })),
    damaged(jpeg).map((photo) => upload(photo)),
    fc
      .dictionary(fc.oneof(fc.constantFrom('id', 'installId', 'spotId', 'photo'), odd), odd)
      .map((f) => upload(jpeg, f)),
  );
  const sendForm = async (form: Promise<Partial<Sent>>) =>
    expectAnswer({ ...(await form), method: 'POST', path: '/photos' });
  await fc.assert(fc.asyncProperty(forms, sendForm), RUNS);
});

test('any method, path and headers', async () => {
  await serve({ KFAN_RATE_LIMIT: '100000', KFAN_TRUST_PROXY: 'loopback' });
  const route = fc.constantFrom('/', '/plan', '/swap', '/rate', '/photos', '/photos/', '/health', '/openapi.json');
  const tail = fc.oneof(fc.constantFrom('', '', '%', '%00', '/../..', '//', '?%ff'), odd.map(encodeURIComponent));
  const types = ['application/json', 'multipart/form-data', 'multipart/form-data; boundary=', 'text/plain', ';', ''];
  const headers = fc.record(
    {
      'content-type': fc.constantFrom(...types),
      'content-encoding': fc.constantFrom('gzip', 'nonsense'),
      'accept-encoding': fc.constantFrom('*;q=0', 'nonsense'),
      accept: fc.constantFrom('text/html', ';;'),
      range: fc.constantFrom('bytes=900-', 'bytes=a'),
      'x-forwarded-for': fc.constantFrom('', ',', 'unknown', '192.0.2.1:80', '[2001:db8::1]', '2001:db8::1%a.b', '::'),
      'if-match': fc.constant('"other"'),
    },
    { requiredKeys: [] },
  );
  const requests = fc.record({
    method: fc.constantFrom('GET', 'GET', 'POST', 'PUT', 'DELETE', 'OPTIONS'),
    path: fc.tuple(route, tail).map((parts) => parts.join('')),
    headers,
    body: fc.string(),
  });
  await fc.assert(fc.asyncProperty(requests, expectAnswer), { ...RUNS, numRuns: 1000 });
});

test.each([
  ['bytes that are not HTTP', 'hello\r\n\r\n', 400],
  ['a URL that is too long', `GET /swap?exclude=${'1,'.repeat(10_000)} HTTP/1.1\r\n\r\n`, 431],
])('%s', async (_, bytes, status) => {
  await serve();
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  socket.write(bytes);
  const [head, body] = (await text(socket)).split('\r\n\r\n');
  expect(head).toContain(`HTTP/1.1 ${status}`);
  expect(refusalSchema.safeParse(JSON.parse(body!)).success).toBe(true);
});
