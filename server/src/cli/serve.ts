import { once } from 'node:events';
import { startServer } from '../server';
import { stopSignal } from './stop-signal';

export async function serve(): Promise<void> {
  const stop = stopSignal();
  const server = await startServer({ env: process.env });
  console.log(
    `K Pop Fan Travel is serving ${server.servesWeb ? 'the API and the web build' : 'the API'} at ${server.url}`,
  );
  if (!stop.aborted) await once(stop, 'abort');
  await server.close();
}
