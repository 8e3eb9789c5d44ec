// Bundles the kfan command into dist/, with core inlined and the server's own dependencies left to npm.
import { readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const server = fileURLToPath(new URL('..', import.meta.url));
const { dependencies } = JSON.parse(readFileSync(`${server}/package.json`, 'utf8'));

rmSync(`${server}/dist`, { recursive: true, force: true });
await build({
  absWorkingDir: server,
  entryPoints: { kfan: 'src/cli/main.ts' },
  outdir: 'dist',
  bundle: true,
  // Keeps each command's modules in a file that only that command loads.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});
