import { resolve } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../src/server';
import { dataDirOf, readSettings } from '../src/settings';
import { scratchDir } from './support/app';

test('by default the server is on loopback, limited, and trusts no proxy', () => {
  expect(readSettings({ PORT: '', HOST: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    rateLimit: 1200,
    trustProxy: [],
  });
  expect(dataDirOf({})).toBe(resolve('.kfan'));
});

test('reads a list of proxies', () => {
  expect(readSettings({ KFAN_TRUST_PROXY: 'loopback, 192.0.2.0/24' }).trustProxy).toEqual(['loopback', '192.0.2.0/24']);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['KFAN_RATE_LIMIT', '-1'],
  ['KFAN_TRUST_PROXY', 'true'],
  ['KFAN_LOG', 'loud'],
  ['KFAN_WEB_DIR', 'no-such-folder'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(`${name} must`);
});

test('says what to do when the port is taken', async () => {
  const env = { KFAN_DATA_DIR: scratchDir(), KFAN_LOG: 'silent' };
  const first = await startServer({ env: { ...env, PORT: '0' } });
  onTestFinished(first.close);
  await expect(startServer({ env: { ...env, PORT: new URL(first.url).port } })).rejects.toThrow('Set PORT to another');
});
