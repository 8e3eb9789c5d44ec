// The backend of `npm run demo`: sample weather, buses, rates and photos, with no keys.
import { startThrowawayServer } from './throwaway-server';

void startThrowawayServer({ env: process.env, now: () => new Date(), live: true }).then((server) => {
  console.log(`The demo backend, with sample data, is at ${server.url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
});
