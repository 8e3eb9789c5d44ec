import { expect, test } from 'vitest';
import { scratchDir } from './support/app';
import { kfan, serve, standIn, start } from './support/kfan';

test('kfan places sync fills the store of a running server, which marks it as sample data', async () => {
  const dir = scratchDir();
  const { url } = await serve(dir);
  const { code, stdout } = await start(dir, ['places', 'sync'], (await standIn()).env).ended;
  expect([code, stdout]).toEqual([0, expect.stringContaining('The sync is complete.')]);

  const places = Number(/offers ([\d,]+)/.exec(stdout)![1]!.replace(',', ''));
  expect(places).toBeGreaterThan(0);
  expect(await (await fetch(`${url}/health`)).json()).toMatchObject({ places, sample: true });
});

test('kfan places sync fails with the cause when there is no key, or the service refuses it', async () => {
  const keyless = await kfan(scratchDir(), 'places', 'sync');
  expect(keyless).toMatchObject({ code: 1, stderr: expect.stringContaining('KFAN_DATA_GO_KR_KEY') });

  const env = { ...(await standIn()).env, KFAN_DATA_GO_KR_KEY: 'wrong' };
  const refused = await start(scratchDir(), ['places', 'sync'], env).ended;
  expect(refused).toMatchObject({ code: 1, stdout: expect.stringContaining('the key is unknown') });
});
