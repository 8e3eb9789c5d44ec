import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { plannableDates } from '@kfan/core';
import { expect, onTestFinished, test } from 'vitest';
import { request, scratchDir } from './support/app';
import { serve } from './support/kfan';
import { photoForm, picture } from './support/photos';

/** A public service that fails every call, quoting the URL and so the key. */
async function failingService() {
  const calls: string[] = [];
  const server = createServer(({ url }, response) => {
    calls.push(url!);
    response.writeHead(500).end(url);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return { calls, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

test("a quiet server's line comes out while it is still running", async () => {
  const { url, output } = await serve(scratchDir());
  await fetch(`${url}/health`);
  await expect.poll(() => output.stderr, { timeout: 60_000 }).toContain('"route":"/health"');
});

test('the log has a line a request, and no address, key, query, id or installId', async () => {
  const [key, installId, id, client] = ['secret-service-key', randomUUID(), randomUUID(), '198.51.100.7'];
  const service = await failingService();
  const { url, child, ended } = await serve(scratchDir(), {
    KFAN_TRUST_PROXY: 'loopback',
    KFAN_DATA_GO_KR_URL: service.url,
    KFAN_DATA_GO_KR_KEY: key,
    KFAN_EXIM_URL: service.url,
    KFAN_EXIM_KEY: key,
  });
  const headers = { 'x-forwarded-for': client, 'user-agent': 'secret-agent' };
  const json = { method: 'POST', headers: { ...headers, 'content-type': 'application/json' } };
  const jpeg = await picture().jpeg().toBuffer();

  await fetch(`${url}/plan`, { ...json, body: JSON.stringify({ ...request, date: plannableDates(new Date())[1] }) });
  await fetch(`${url}/plan`, { ...json, body: `{"installId": "${installId}"` });
  await fetch(`${url}/photos`, { method: 'POST', headers, body: photoForm(jpeg, { id, installId }) });
  await fetch(`${url}/photos`, { method: 'POST', headers, body: photoForm(Buffer.from('x'), { installId }) });
  for (const path of ['/rate', `/photos/${id}`, '/swap?refId=secret-query', `/${installId}?secret-query`, '/%secret']) {
    await fetch(url + path, { headers });
  }
  const health = await (await fetch(`${url}/health`)).text();
  child.kill('SIGTERM');
  const { stderr: log } = await ended;

  expect(service.calls.join()).toContain(key);
  const lines = log
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(expect.objectContaining({ method: 'POST', route: '/photos', status: 202 }));
  expect(lines).toContainEqual(expect.objectContaining({ route: '/photos/:id', status: 404 }));
  for (const secret of ['secret', installId, id, client, '127.0.0.1', request.titleId]) {
    expect(log + health).not.toContain(secret);
  }
});
