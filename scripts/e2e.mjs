// Builds the web app and runs the browser tests. Without Chromium it says so, which in CI is a failure.
import { execFileSync, execSync } from 'node:child_process';
import { createRequire } from 'node:module';
import chromium from './find-chromium.js';

if (!chromium) {
  console.log('Skipped the browser tests: no Chromium on PATH. Install it, or set CHROMIUM_PATH.');
  process.exit(process.env.CI ? 1 : 0);
}

execSync('npm run -s build:web', { stdio: 'inherit' });
const playwright = createRequire(import.meta.url).resolve('@playwright/test/cli');
execFileSync(process.execPath, [playwright, 'test', ...process.argv.slice(2)], { stdio: 'inherit' });
