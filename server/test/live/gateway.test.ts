import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { SourceFailure } from '../../src/sources/failure';
import { readPage } from '../../src/sources/gateway-reply';
import { gatewayError } from '../../stand-in/faults';
import { SAMPLE_KEY } from '../../stand-in/services';
import { daysOn, noRecordings, recording, serving, setUp } from './harness';

function reasonOf(body: unknown, status = 200) {
  try {
    return readPage({ status, text: typeof body === 'string' ? body : JSON.stringify(body) });
  } catch (error) {
    return (error as SourceFailure).reason;
  }
}

const success = (items: unknown, totalCount: unknown) => ({
  response: { header: { resultCode: '0000' }, body: { items, totalCount } },
});

describe('reading a reply (made-up samples)', () => {
  test.each([
    ['an array under item', success({ item: [{ a: 1 }] }, 1), [{ a: 1 }]],
    ['a lone object under item', success({ item: { a: 1 } }, '1'), [{ a: 1 }]],
    ['a bare array', success([{ a: 1 }], 1), [{ a: 1 }]],
    ['an empty string', success('', 0), []],
    ['code 03 with no body', { response: { header: { resultCode: '03' } } }, []],
  ])('finds the rows in %s', (_, body, rows) => {
    expect(reasonOf(body)).toEqual({ rows, totalCount: rows.length });
  });

  const xml = (code: string) =>
    `<?xml version="1.0"?><OpenAPI_ServiceResponse><cmmMsgHeader><errMsg>SERVICE ERROR</errMsg>
    <returnReasonCode>${code}</returnReasonCode></cmmMsgHeader></OpenAPI_ServiceResponse>`;

  test.each([
    ['01', 'serviceFault'],
    ['05', 'timeout'],
    ['10', 'badRequest'],
    ['12', 'retired'],
    ['20', 'keyRefused'],
    ['22', 'quota'],
    ['23', 'tooFast'],
    ['30', 'keyRefused'],
    ['32', 'blocked'],
    ['99', 'serviceFault'],
  ])('reads code %s as %s in four shapes, on HTTP 200', (resultCode, reason) => {
    const shapes = [
      { response: { header: { resultCode } } },
      gatewayError(200, 'ERROR', resultCode).body,
      xml(resultCode),
      { responseTime: '2026-10-04', resultCode, resultMsg: 'ERROR' },
    ];
    expect(shapes.map((body) => reasonOf(body))).toEqual([reason, reason, reason, reason]);
  });

  test.each([
    ['Unauthorized\n', 401, 'keyRefused'],
    ['Forbidden', 403, 'keyRefused'],
    ['<html>Access denied</html>', 403, 'blocked'],
    ['API not found', 404, 'retired'],
    ['API token quota exceeded', 429, 'quota'],
    ['API rate limit exceeded', 429, 'tooFast'],
    ['Unexpected errors', 500, 'serviceFault'],
    ['Error forwarding request to backend', 502, 'serviceFault'],
    ['', 200, 'garbled'],
    ['{"response":{"header":{"resultCode":"00"},"body":{"ite', 200, 'garbled'],
    ['{"response":{"header":{"resultCode":"00"}}}', 200, 'garbled'],
  ])('reads %j on HTTP %i as %s, never as no rows', (text, status, reason) => {
    expect(reasonOf(text, status)).toBe(reason);
  });
});

test.skipIf(noRecordings)('reads the recorded errors and empty replies of ../shared', () => {
  expect(reasonOf(recording('gateway-bad-key-30'), 403)).toBe('keyRefused');
  expect(reasonOf(recording('gateway-timeout-05'), 504)).toBe('timeout');
  expect(reasonOf(recording('weather-no-data'))).toEqual({ rows: [], totalCount: 0 });
  expect(reasonOf(recording('air-empty'))).toEqual({ rows: [], totalCount: 0 });
});

describe.concurrent('the gateway client', () => {
  const crowds = (callsPerDay = 1000, pageSize = 100) => ({
    path: 'B551011/TatsCnctrRateService/tatsCnctrRatedList',
    quota: { name: 'crowd', callsPerDay },
    pageSize,
    query: { MobileOS: 'ETC', MobileApp: 'test', _type: 'json', areaCd: '51', signguCd: '51150' },
    row: z.object({ baseYmd: z.string() }),
  });

  test.for([SAMPLE_KEY, encodeURIComponent(SAMPLE_KEY), ` ${SAMPLE_KEY}\n`])('takes the key %j', async (key, t) => {
    const { clients, standIn } = await setUp(t);
    expect(await clients({ KFAN_DATA_GO_KR_KEY: key }).gateway(crowds())).toHaveLength(30);
    expect(standIn.calls[0]?.query.serviceKey).toBe(SAMPLE_KEY);
  });

  test('makes no call without a key', async (t) => {
    const { clients, standIn } = await setUp(t);
    await expect(clients({ KFAN_DATA_GO_KR_KEY: ' ' }).gateway(crowds())).rejects.toMatchObject({ reason: 'noKey' });
    expect(standIn.calls).toEqual([]);
  });

  test('pages up to the total count, also when pages are smaller than asked', async (t) => {
    const { gateway, standIn } = await setUp(t);
    const rows = await gateway(crowds(1000, 10));
    expect(new Set(rows.map((row) => row.baseYmd)).size).toBe(30);
    expect(standIn.calls.map((call) => call.query.pageNo)).toEqual(['1', '2', '3']);

    standIn.setFault('crowd', ({ query }) => ({ body: success({ item: { baseYmd: query.pageNo } }, 2) }));
    expect(await gateway(crowds())).toEqual([{ baseYmd: '1' }, { baseYmd: '2' }]);
  });

  test('fails on missing pages and on unreadable rows', async (t) => {
    const { gateway, standIn } = await setUp(t);
    standIn.setFault('crowd', ({ query }) => (query.pageNo === '2' ? { body: success('', 0) } : undefined));
    await expect(gateway(crowds(1000, 10))).rejects.toMatchObject({ reason: 'partial' });
    standIn.setFault('crowd', serving([{ other: 1 }]));
    await expect(gateway(crowds())).rejects.toMatchObject({ reason: 'garbled' });
  });

  test('retries a passing fault twice, and counts the retries against the quota', async (t) => {
    const { gateway, standIn } = await setUp(t);
    standIn.setFault('crowd', 'gatewayTimeout');
    await expect(gateway(crowds(3))).rejects.toMatchObject({ reason: 'timeout' });
    await expect(gateway(crowds(3))).rejects.toMatchObject({ reason: 'quota' });
    expect(standIn.calls).toHaveLength(3);
  });

  test('recovers from code 23 and from a dropped connection', async (t) => {
    const { gateway, standIn } = await setUp(t);
    standIn.setFault('crowd', () => {
      standIn.setFault('crowd', 'drop');
      return gatewayError(429, 'TOO_FAST', '23');
    });
    const rows = gateway(crowds());
    await t.expect.poll(() => standIn.calls.length, { timeout: 20_000 }).toBe(2);
    standIn.setFault('crowd', null);
    expect(await rows).toHaveLength(30);
  });

  test.for(['refuseEnvelope', 'refuseGateway', 'refuseXml', 'refuseFlat', 'refuseText'] as const)(
    'does not retry %s',
    async (fault, t) => {
      const { gateway, standIn } = await setUp(t);
      standIn.setFault('crowd', fault);
      await expect(gateway(crowds())).rejects.toBeInstanceOf(SourceFailure);
      expect(standIn.calls).toHaveLength(1);
    },
  );

  test('keeps its count over a restart, and starts anew at midnight in Korea', async (t) => {
    const { gateway, clients, setTime, standIn } = await setUp(t, '2027-01-06T23:59');
    await gateway(crowds(2));
    await clients().gateway(crowds(2));
    await expect(clients().gateway(crowds(2))).rejects.toMatchObject({ reason: 'quota' });
    expect(standIn.calls).toHaveLength(2);
    setTime(`${daysOn(1)}T00:00`);
    expect(await gateway(crowds(2))).toHaveLength(30);
  });

  test('stops until midnight once the service says that the quota is spent', async (t) => {
    const { gateway, clients, standIn } = await setUp(t);
    standIn.setFault('crowd', 'quota');
    await expect(gateway(crowds())).rejects.toMatchObject({ reason: 'quota' });
    standIn.setFault('crowd', null);
    await expect(clients().gateway(crowds())).rejects.toMatchObject({ reason: 'quota' });
    expect(standIn.calls).toHaveLength(1);
  });

  test('is refused on a retired path', async (t) => {
    const { gateway } = await setUp(t);
    const path = '1613000/ExpBusInfoService/getStrtpntAlocFndExpbusInfo';
    await expect(gateway({ ...crowds(), path })).rejects.toMatchObject({ reason: 'retired' });
  });
});
