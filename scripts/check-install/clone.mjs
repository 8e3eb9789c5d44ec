import assert from 'node:assert/strict';
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import getPort from 'get-port';
import { run, start } from './processes.mjs';

/** The first start installs every package, and may compile SQLite. */
const FIRST_START_SECONDS = 1800;

async function checkLockfile(clone) {
  const { packages } = JSON.parse(readFileSync(join(clone, 'package-lock.json'), 'utf8'));
  const pinned = Object.keys(packages).filter((path) => packages[path].resolved && !packages[path].link);
  assert.deepEqual(pinned, [], 'package-lock.json ties these packages to a host');
  // This rewrites the lockfile, which must change nothing.
  await run(['npm', 'install', '--package-lock-only', '--ignore-scripts'], clone);
  await run(['git', 'diff', '--exit-code'], clone);
}

/** Runs `npm start` until the backend and the app both answer. */
async function startBoth(clone) {
  const [apiPort, appPort] = [await getPort({ host: '127.0.0.1' }), await getPort({ host: '127.0.0.1' })];
  // Headless, Expo does not download its desktop debugger.
  const env = { PORT: String(apiPort), EXPO_UNSTABLE_HEADLESS: '1' };
  const both = start(['npm', 'start', '--', '--port', String(appPort)], clone, env);
  const appUrl = `http://127.0.0.1:${appPort}`;
  await both.answers(`http://127.0.0.1:${apiPort}/health`, FIRST_START_SECONDS);
  await both.answers(`${appUrl}/status`, 300);
  return { both, appUrl, apiPort };
}

async function checkApp(appUrl, apiPort) {
  const page = await (await fetch(appUrl)).text();
  const [, script] = /<script src="([^"]+)"/.exec(page) ?? assert.fail(`The app's page loads no script:\n${page}`);
  const bundle = await fetch(new URL(script.replaceAll('&amp;', '&'), appUrl));
  const code = await bundle.text();
  assert(bundle.ok, `The app did not build:\n${code.slice(0, 2000)}`);
  assert(code.includes(`"${apiPort}"`), "The app was not told the backend's port");
}

/** A clone of the last commit, with nothing beside it, starts, stops and passes its tests. */
export async function checkClone(checkout, scratch) {
  const clone = join(scratch, 'k-pop-fan-travel');
  mkdirSync(scratch);
  await run(['git', 'clone', '--quiet', pathToFileURL(checkout).href, clone], scratch);
  await checkLockfile(clone);

  const { both, appUrl, apiPort } = await startBoth(clone);
  await checkApp(appUrl, apiPort);
  await both.pressCtrlC();
  await (await startBoth(clone)).both.terminate();

  await run(['npm', 'test'], clone);
  assert.equal(await run(['git', 'status', '--short'], clone), '', 'Starting and testing changed the clone');
  console.log('\nA fresh clone installs, starts, stops on Ctrl-C and on SIGTERM, and passes its tests.');
}
