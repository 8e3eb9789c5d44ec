import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync, gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { refusalOf, scratchDir, testApp } from './support/app';

describe('GET /rate', () => {
  test('answers the table and its date', async () => {
    const table = { date: '2027-01-06', krwPerUnit: { USD: 1400 } };
    const { app } = await testApp({ live: { rate: async () => table } });
    expect((await app.inject('/rate')).json()).toEqual(table);
  });

  test('says so when there is no table', async () => {
    const { app } = await testApp();
    expect(refusalOf(await app.inject('/rate'))).toMatchObject({ status: 503, code: 'rateUnavailable' });
  });
});

test("GET /health gives the store's size and each source's state", async () => {
  const { app } = await testApp();
  const health = (await app.inject('/health')).json();
  expect(health).toMatchObject({ status: 'ok', places: 0, sample: false });
  expect(Object.keys(health.sources).length).toBeGreaterThanOrEqual(5);
});

test('GET /openapi.json describes every route, with its fields and refusals', async () => {
  const { app } = await testApp();
  const { paths } = (await app.inject('/openapi.json')).json();

  expect(Object.keys(paths).sort().join(' ')).toBe('/health /openapi.json /photos /photos/{id} /plan /rate /swap');
  const plan = paths['/plan'].post;
  expect(plan.requestBody.content['application/json'].schema.required).toContain('startPlaceId');
  expect(plan.responses['200'].content['application/json'].schema.properties).toHaveProperty('stops');
  expect(plan.responses['4XX'].content['application/json'].schema.properties).toHaveProperty('error');
  const form = paths['/photos'].post.requestBody.content['multipart/form-data'].schema;
  expect(form.properties.photo).toMatchObject({ type: 'string', format: 'binary' });
  expect(paths['/swap'].get.parameters.find(({ name }: { name: string }) => name === 'exclude')).toMatchObject({
    schema: { type: 'string' },
  });
});

test('a web build on another port may call the API and read its refusals', async () => {
  const { app } = await testApp();
  const origin = 'http://localhost:8081';
  const headers = { origin, 'access-control-request-method': 'POST', 'access-control-request-headers': 'content-type' };
  const preflight = await app.inject({ method: 'OPTIONS', url: '/plan', headers });
  expect(preflight.statusCode).toBe(204);
  expect(preflight.headers).toMatchObject({ 'access-control-allow-headers': 'content-type' });

  const refused = await app.inject({ url: '/swap', headers: { origin } });
  expect(refused.statusCode).toBe(400);
  expect(refused.headers['access-control-allow-origin']).toBe('*');
});

describe('the web build', () => {
  const BUNDLE = `/static/entry-${'a1'.repeat(16)}.js`;
  const script = 'console.log(1);'.repeat(500);
  const pageLoad = { accept: 'text/html,*/*' };

  function withWeb() {
    const root = scratchDir();
    const webDir = join(root, 'dist');
    mkdirSync(join(webDir, 'static'), { recursive: true });
    writeFileSync(join(webDir, 'index.html'), '<p>app');
    writeFileSync(join(webDir, BUNDLE), script);
    writeFileSync(join(webDir, `${BUNDLE}.br`), brotliCompressSync('compressed at build time'));
    writeFileSync(join(webDir, '.env'), 'secret');
    writeFileSync(join(root, 'outside.txt'), 'secret');
    return testApp({ webDir });
  }

  test('answers a page load of any screen with index.html, which is never kept stale', async () => {
    const { app } = await withWeb();
    for (const url of ['/', '/title/goblin?from=search']) {
      const response = await app.inject({ url, headers: pageLoad });
      expect([response.statusCode, response.body]).toEqual([200, '<p>app']);
      expect(response.headers['cache-control']).toContain('max-age=0');
    }
  });

  test('compresses the bundle and lets it be cached for good', async () => {
    const { app } = await withWeb();
    const response = await app.inject({ url: BUNDLE, headers: { 'accept-encoding': 'gzip' } });
    expect(gunzipSync(response.rawPayload).toString()).toBe(script);
    expect(response.headers['cache-control']).toContain('immutable');
  });

  test("sends the build's own Brotli copy to a browser that takes it", async () => {
    const { app } = await withWeb();
    const { rawPayload, headers } = await app.inject({ url: BUNDLE, headers: { 'accept-encoding': 'gzip, br' } });
    expect(brotliDecompressSync(rawPayload).toString()).toBe('compressed at build time');
    expect(headers['content-type']).toContain('javascript');
    expect(headers['cache-control']).toContain('immutable');
    expect(headers.vary).toMatch(/accept-encoding/i);
  });

  test('never stands in for a missing file, route or photo', async () => {
    const { app } = await withWeb();
    for (const request of [{ url: '/static/gone.js' }, { url: '/plans' }, { url: '/photos/1', headers: pageLoad }]) {
      expect(refusalOf(await app.inject(request))).toMatchObject({ status: 404, code: 'notFound' });
    }
  });

  test('serves nothing hidden or outside its folder', async () => {
    const { app } = await withWeb();
    for (const url of ['/.env', '/%2e%2e/outside.txt', '/..%2foutside.txt', '/static/']) {
      expect(refusalOf(await app.inject(url)).status, url).toBeLessThan(500);
    }
  });

  test('without one, a page load is a plain refusal', async () => {
    const { app } = await testApp();
    expect(refusalOf(await app.inject({ url: '/', headers: pageLoad })).code).toBe('notFound');
  });
});
