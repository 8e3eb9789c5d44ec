import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import getPort from 'get-port';
import { run, start } from './processes.mjs';

const KFAN = 'node_modules/.bin/kfan';

/** The packed server, installed in an empty folder, plans, serves, takes a photo and stops. */
export async function checkPack(checkout, scratch) {
  const folder = join(scratch, 'empty');
  mkdirSync(folder, { recursive: true });
  await run(['npm', 'pack', '--silent', '-w', 'server', '--pack-destination', scratch], checkout);
  const tarball = readdirSync(scratch).find((name) => name.endsWith('.tgz'));
  await run(['npm', 'install', '--prefix', '.', '--no-audit', '--no-fund', join(scratch, tarball)], folder);

  await run([KFAN, 'plan', 'hometown cha cha cha'], folder);
  await run(['sh', '-c', `${KFAN} plan goblin --json > course.json`], folder);
  const { titleId, length, startPlaceId, date, stops } = JSON.parse(readFileSync(join(folder, 'course.json'), 'utf8'));

  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const server = start([KFAN, 'serve'], folder, { PORT: String(port) });
  await server.answers(`${url}/health`, 60);

  const plan = await fetch(`${url}/plan`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ titleId, length, startPlaceId, date }),
  });
  assert.deepEqual((await plan.json()).stops, stops);

  // The image library is loaded by the first photo, so only an upload shows that it was installed.
  const form = new FormData();
  form.set('id', randomUUID());
  form.set('installId', randomUUID());
  form.set('spotId', stops.find((stop) => stop.refType === 'fanspot').refId);
  form.set('photo', new Blob([readFileSync(join(checkout, 'assets/icon.png'))]));
  assert.equal((await fetch(`${url}/photos`, { method: 'POST', body: form })).status, 202);

  assert.equal(await server.terminate(), 0);
  console.log('\nThe packed server plans, serves, takes a photo and stops cleanly.');
}
