import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import { createWarmUp } from './courses/warm-up';
import { createLiveData } from './live';
import { createLog } from './log';
import { dataDirOf, readSettings, type Settings } from './settings';
import type { Env } from './sources/settings';
import { openDatabase } from './store/database';

/** How long requests in flight get to finish before their connections are cut. */
const CLOSE_GRACE_MS = 5000;

const LISTEN_FAULTS: Record<string, string> = {
  EADDRINUSE: 'the port is in use. Set PORT to another.',
  EACCES: 'this user may not use the port. Set PORT to another.',
  EADDRNOTAVAIL: 'HOST is not an address of this machine.',
};

export interface RunningServer {
  url: string;
  servesWeb: boolean;
  /** Finishes the requests in flight, stops the background work and closes the store. */
  close(): Promise<void>;
}

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<string> {
  try {
    await app.listen({ host, port, listenTextResolver: () => 'listening' });
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot listen on ${host}:${port}: ${LISTEN_FAULTS[code] ?? message}`, { cause: error });
  }
  return `http://${host.includes(':') ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
}

async function drain(app: FastifyInstance): Promise<void> {
  const cutOff = setTimeout(() => app.server.closeAllConnections(), CLOSE_GRACE_MS);
  // A keep-alive connection goes idle once its request is answered, and would hold the server open.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  await app.close();
  clearTimeout(cutOff);
  clearInterval(sweep);
}

/** Everything that `kfan serve` runs. `env` is all that it reads of the environment; `PORT=0` takes a free port. */
export async function startServer({
  env,
  now = () => new Date(),
}: {
  env: Env;
  now?: () => Date;
}): Promise<RunningServer> {
  const settings = readSettings(env);
  const log = createLog(settings.logLevel);
  const db = openDatabase(dataDirOf(env));
  const live = createLiveData({ db, env, now, log });
  const app = await buildApp({ ...settings, db, live, now, log, onPlaces: createWarmUp(now) });

  async function close(): Promise<void> {
    await drain(app);
    await live.close();
    db.close();
  }

  try {
    const url = await listen(app, settings);
    live.start();
    return { url, servesWeb: settings.webDir !== undefined, close };
  } catch (error) {
    await close();
    throw error;
  }
}
