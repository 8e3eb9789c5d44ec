import { startThrowawayServer } from '../../scripts/throwaway-server';

/** The real server on a free port, serving the web build, with its clock fixed. */
export function startBackend({ now, live }: { now: string; live: boolean }) {
  const env = { PORT: '0', KFAN_LOG: 'silent', KFAN_RATE_LIMIT: '0', KFAN_WEB_DIR: process.env.KFAN_WEB_DIR ?? 'dist' };
  return startThrowawayServer({ env, now: () => new Date(now), live });
}
