import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { expect, onTestFinished, vi } from 'vitest';
import { startStandIn } from '../../stand-in';

const MAIN = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));
const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** Starts the real command in `dataDir`, with none of this machine's settings or keys. */
export function start(dataDir: string, args: string[], env: Record<string, string> = {}) {
  const child = spawn(process.execPath, ['--import', TSX, MAIN, ...args], {
    cwd: dataDir,
    env: { KFAN_DATA_DIR: dataDir, ...env },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([code, signal]) => ({ code, signal, ...output }));
  return { child, output, ended };
}

export function kfan(dataDir: string, ...args: string[]) {
  return start(dataDir, args).ended;
}

export async function serve(dataDir: string, env: Record<string, string> = {}) {
  const server = start(dataDir, ['serve'], { PORT: '0', ...env });
  await vi.waitFor(() => expect(server.output.stdout, server.output.stderr).toContain('http://'), { timeout: 60_000 });
  return { ...server, url: /http:\S+/.exec(server.output.stdout)![0] };
}

/** A stand-in for the public services that is closed when the test ends. */
export async function standIn(now?: () => Date) {
  const service = await startStandIn({ now });
  onTestFinished(service.close);
  return service;
}
