import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from '../server/src/server';
import type { Env } from '../server/src/sources/settings';
import { openDatabase } from '../server/src/store/database';
import { syncPlaces } from '../server/src/sync';
import { startStandIn } from '../server/stand-in';

type Options = { env: Env; now: () => Date; live: boolean };

/**
 * The real server on a store that is deleted when it closes. With `live`, its clients talk to the stand-in for the
 * public services, and a places sync has run.
 */
export async function startThrowawayServer({ env: given, now, live }: Options) {
  const dataDir = mkdtempSync(join(tmpdir(), 'kfan-'));
  const standIn = live ? await startStandIn({ now }) : undefined;
  const env = { ...given, KFAN_DATA_DIR: dataDir, ...standIn?.env };

  async function cleanUp(): Promise<void> {
    await standIn?.close();
    rmSync(dataDir, { recursive: true, force: true });
  }

  try {
    if (live) {
      const db = openDatabase(dataDir);
      await syncPlaces({ db, env, now }).finally(() => db.close());
    }
    const server = await startServer({ env, now });
    return { url: server.url, dataDir, standIn, close: (): Promise<void> => server.close().finally(cleanUp) };
  } catch (error) {
    await cleanUp();
    throw error;
  }
}
