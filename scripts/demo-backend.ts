// The backend of `npm run demo`: sample weather, buses, rates and photos, with no keys.
import { once } from 'node:events';
import { stopSignal } from '../server/src/cli/stop-signal';
import { startThrowawayServer } from './throwaway-server';

async function main(): Promise<void> {
  const stop = stopSignal();
  const server = await startThrowawayServer({ env: process.env, now: () => new Date(), live: true });
  console.log(`The demo backend, with sample data, is at ${server.url}`);
  if (!stop.aborted) await once(stop, 'abort');
  await server.close();
}

main().catch((error: Error) => {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
});
