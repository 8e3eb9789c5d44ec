// Proves both ways to install, each in a temporary folder. Name `pack` or `clone` to run only that one.
import { mkdirSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkClone } from './clone.mjs';
import { checkPack } from './pack.mjs';
import { killStarted } from './processes.mjs';

const CHECKS = { pack: checkPack, clone: checkClone };

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
if (!names.every((name) => Object.hasOwn(CHECKS, name))) {
  console.error('Usage: npm run check:install [-- pack|clone]');
  process.exit(1);
}

const scratch = realpathSync(mkdtempSync(join(tmpdir(), 'kfan-install-')));
process.on('exit', () => {
  killStarted();
  rmSync(scratch, { recursive: true, force: true, maxRetries: 3 });
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(1));

// Metro and Jest keep their caches in the temporary folder, and a new user has none.
process.env.TMPDIR = join(scratch, 'tmp');
mkdirSync(process.env.TMPDIR);

try {
  for (const name of names) await CHECKS[name](process.cwd(), join(scratch, name));
} catch (error) {
  console.error(error);
  process.exit(1);
}
