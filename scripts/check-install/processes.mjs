// Runs commands as a new user's shell would, each in a process group of its own.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const STOP_SECONDS = 20;

/** The groups that this script started and has not yet seen end. */
const groups = new Set();

/** Without this machine's settings and keys, and without the checkout's commands, which `npm run` puts on PATH. */
function freshEnv() {
  const ours = /^(KFAN_|EXPO_|npm_package_|npm_lifecycle_|(npm_config_local_prefix|NODE_PATH|HOST|PORT)$)/;
  const path = process.env.PATH.split(delimiter).filter((folder) => !/node_modules.\.bin$/.test(folder));
  const kept = Object.entries(process.env).filter(([name]) => !ours.test(name));
  return { ...Object.fromEntries(kept), PATH: path.join(delimiter) };
}

function membersOf(group) {
  const lines = execFileSync('ps', ['-A', '-o', 'pgid=,stat=,args='], { encoding: 'utf8' }).split('\n');
  return lines.filter((line) => new RegExp(`^\\s*${group}\\s+[^Z\\s]`).test(line));
}

async function until(holds, seconds) {
  for (const deadline = Date.now() + seconds * 1000; Date.now() < deadline; await delay(250)) {
    if (await holds()) return true;
  }
  return false;
}

export function killStarted() {
  for (const group of groups) if (membersOf(group).length > 0) process.kill(-group, 'SIGKILL');
}

export function start([command, ...args], cwd, env = {}) {
  const name = [command, ...args].join(' ');
  console.log(`\n$ ${name}`);
  const child = spawn(command, args, {
    cwd,
    env: { ...freshEnv(), ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  if (child.pid) groups.add(child.pid);
  let output = '';
  child.stdout.setEncoding('utf8').on('data', (text) => (output += text));
  child.stdout.pipe(process.stdout);
  const exited = once(child, 'exit');
  const closed = once(child, 'close');

  async function checkGone() {
    const gone = await until(() => membersOf(child.pid).length === 0, STOP_SECONDS);
    assert(gone, `${name} left these running:\n${membersOf(child.pid).join('\n')}`);
    groups.delete(child.pid);
    await closed;
  }

  return {
    /** Waits for a 2xx from `url`, for as long as the command runs. */
    async answers(url, seconds) {
      const isUp = async () => {
        assert(child.exitCode === null && child.signalCode === null, `${name} ended before ${url} answered`);
        return (await fetch(url).catch(() => null))?.ok;
      };
      assert(await until(isUp, seconds), `${url} did not answer within ${seconds} s`);
    },
    /** Waits until the command has succeeded and left no process, and gives what it printed. */
    async succeeds() {
      assert.deepEqual(await exited, [0, null], `${name} failed`);
      await checkGone();
      return output;
    },
    /** Signals the whole group, as a terminal does. npm then ends by the same signal, so there is no code to check. */
    async pressCtrlC() {
      process.kill(-child.pid, 'SIGINT');
      await checkGone();
    },
    /** Signals the first process alone, as a service manager does. */
    async terminate() {
      child.kill('SIGTERM');
      await checkGone();
      return child.exitCode;
    },
  };
}

export function run(...args) {
  return start(...args).succeeds();
}
