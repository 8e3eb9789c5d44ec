import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { rateTableSchema } from '@kfan/core';
import { describe, expect, test } from 'vitest';
import { fetchRates } from '../../src/sources/rate';
import { daysOn, noRecordings, recording, setUp, TODAY } from './harness';

const noOpenssl = spawnSync('openssl', ['version']).status !== 0;

describe.concurrent('the exchange rate', () => {
  test.skipIf(noRecordings)('the recording of ../shared gives won for one unit', async (t) => {
    const { bank, standIn } = await setUp(t);
    standIn.setFault('rate', () => ({ body: recording('rate-2026-11.trimmed') }));
    expect(await fetchRates(bank, '2026-11-13')).toEqual({
      date: '2026-11-13',
      krwPerUnit: { IDR: 0.0731, JPY: 8.3345, KRW: 1, USD: 1332.4 },
    });
  });

  test('CNH is CNY, and a currency that the bank does not quote is absent', async (t) => {
    const { live } = await setUp(t);
    const { date, krwPerUnit } = rateTableSchema.parse(await live.rate());
    expect([date, krwPerUnit.CNY, krwPerUnit.CNH, krwPerUnit.TWD]).toEqual([TODAY, 190.5, undefined, undefined]);
  });

  test("on Monday morning is Friday's, with its date", async (t) => {
    const { live } = await setUp(t, '2027-01-11T09:00');
    expect((await live.rate())?.date).toBe('2027-01-08');
  });

  test.for([[[]], [null], ['']])('steps back over a long holiday that answers %j', async ([body], t) => {
    const { bank, standIn } = await setUp(t);
    standIn.setFault('rate', ({ query }) => (query.searchdate! > '20261228' ? { body: body! } : undefined));
    expect((await fetchRates(bank, TODAY)).date).toBe('2026-12-28');
  });

  test.for([
    ['refuseGateway', 'keyRefused', 1],
    ['quota', 'quota', 1],
    ['refuseXml', 'garbled', 3],
    ['noRows', 'empty', 11],
  ] as const)('%s is the failure %s after %i calls', async ([fault, reason, calls], t) => {
    const { bank, standIn } = await setUp(t);
    standIn.setFault('rate', fault);
    await expect(fetchRates(bank, TODAY)).rejects.toMatchObject({ reason });
    expect(standIn.calls).toHaveLength(calls);
  });

  test('keeps the last good table when the bank fails', async (t) => {
    const { live, standIn, setTime } = await setUp(t);
    await live.rate();
    setTime(`${daysOn(1)}T12:30`);
    standIn.setFault('rate', 'refuseGateway');
    expect((await live.rate())?.date).toBe(TODAY);
    expect(live.health().rate.state).toBe('failing');
  });

  test("repeats the request with the firewall's cookie, wherever the redirect points", async (t) => {
    const { bank, standIn } = await setUp(t);
    const redirect = { status: 302, headers: { 'set-cookie': 'wall=1; Path=/', location: '/elsewhere' }, body: '' };
    standIn.setFault('rate', ({ headers }) => (headers.cookie === 'wall=1' ? undefined : redirect));
    expect((await fetchRates(bank, TODAY)).date).toBe(TODAY);
    standIn.setFault('rate', () => redirect);
    await expect(fetchRates(bank, TODAY)).rejects.toMatchObject({ reason: 'blocked' });
    expect(standIn.calls.map((call) => call.source)).toEqual(Array(5).fill('rate'));
  });

  test.skipIf(noOpenssl)('does not trust an unverified certificate, and names the remedy', async (t) => {
    const { clients } = await setUp(t);
    const request = 'req -x509 -newkey rsa:2048 -nodes -keyout - -subj /CN=localhost';
    const pem = execFileSync('openssl', request.split(' '), { stdio: ['ignore', 'pipe', 'ignore'] });
    const server = createServer({ key: pem, cert: pem }, (_, response) => response.end('[]'));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    t.onTestFinished(() => void server.close());
    const { bank } = clients({ KFAN_EXIM_URL: `https://127.0.0.1:${(server.address() as AddressInfo).port}` });
    await expect(fetchRates(bank, TODAY)).rejects.toThrow(/NODE_EXTRA_CA_CERTS/);
  });
});
