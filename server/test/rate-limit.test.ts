import type { FastifyInstance } from 'fastify';
import { expect, test } from 'vitest';
import { UPLOADS_PER_HOUR } from '../src/routes/photos';
import { readSettings } from '../src/settings';
import { refusalOf, testApp } from './support/app';
import { picture, upload } from './support/photos';

/** Which of the requests, each `[peer address, X-Forwarded-For]`, were limited. None leaves the process. */
async function limited(app: FastifyInstance, senders: [string, string?][]) {
  const results = [];
  for (const [remoteAddress, forwarded] of senders) {
    const headers = forwarded ? { 'x-forwarded-for': forwarded } : {};
    results.push((await app.inject({ url: '/swap', remoteAddress, headers })).statusCode === 429);
  }
  return results;
}

test('limits each client across routes, and says when to try again', async () => {
  const { app, post } = await testApp({ rateLimit: 2 });
  await post();
  await app.inject('/no-such-route');
  const response = await post();

  expect(refusalOf(response)).toMatchObject({ status: 429, code: 'tooManyRequests' });
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  expect(response.headers['access-control-allow-origin']).toBe('*');
  expect(await limited(app, [['192.0.2.2']])).toEqual([false]);
  expect((await app.inject('/health')).statusCode).toBe(200);
});

test('does not believe X-Forwarded-For by default', async () => {
  const { app } = await testApp({ rateLimit: 1 });
  const senders: [string, string][] = [
    ['192.0.2.1', '198.51.100.1'],
    ['192.0.2.1', '198.51.100.2'],
  ];
  expect(await limited(app, senders)).toEqual([false, true]);
});

test('behind a stated proxy, counts the address that the proxy saw', async () => {
  const { app } = await testApp({ rateLimit: 1, trustProxy: ['loopback'] });
  const senders: [string, string][] = [
    ['127.0.0.1', '198.51.100.1'],
    ['127.0.0.1', '198.51.100.2'],
    ['127.0.0.1', '203.0.113.9, 198.51.100.1'],
    ['192.0.2.1', '203.0.113.1'],
    ['192.0.2.1', '203.0.113.2'],
  ];
  expect(await limited(app, senders)).toEqual([false, false, true, false, true]);
});

test('counts an IPv6 network as one client', async () => {
  const { app } = await testApp({ rateLimit: 1 });
  expect(await limited(app, [['2001:db8::1'], ['2001:db8::2'], ['2001:db8:1::1']])).toEqual([false, true, false]);
});

test('on a dual-stack socket, still tells IPv4 clients apart', async () => {
  const { app } = await testApp({ rateLimit: 1 });
  expect(await limited(app, [['::ffff:192.0.2.1'], ['::ffff:192.0.2.2'], ['192.0.2.1']])).toEqual([false, false, true]);
});

test('by default, lets 100 guests of one hotel make a dozen requests each in a minute', async () => {
  const { app } = await testApp({ rateLimit: readSettings({}).rateLimit });
  expect(await limited(app, Array(100 * 12).fill(['192.0.2.1']))).not.toContain(true);
});

test('limits uploads more tightly, whatever installId they claim, and still plans', async () => {
  const { app, post } = await testApp({ rateLimit: 1200 });
  const jpeg = await picture().jpeg().toBuffer();
  for (let sent = 0; sent < UPLOADS_PER_HOUR; sent++) {
    expect((await app.inject(await upload(jpeg))).statusCode).toBe(202);
  }
  expect(refusalOf(await app.inject(await upload(jpeg)))).toMatchObject({ status: 429, code: 'tooManyRequests' });
  expect((await post()).statusCode).toBe(200);
});
