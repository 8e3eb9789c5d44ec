// Runs the backend and the app's development server together, and stops both when either stops.
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { expoEnv } from './expo-env.mjs';

const { values } = parseArgs({
  options: { lan: { type: 'boolean' }, demo: { type: 'boolean' }, port: { type: 'string', default: '8081' } },
});
const appPort = Number(values.port);
const apiPort = process.env.PORT?.trim() || '8787';

const { commands, result } = concurrently(
  [
    {
      command: values.demo ? 'tsx scripts/demo-backend.ts' : 'tsx server/src/cli/main.ts serve',
      env: { PORT: apiPort, KFAN_LOG: process.env.KFAN_LOG ?? 'warn', ...(values.lan && { HOST: '0.0.0.0' }) },
    },
    {
      command: `expo start --${values.lan ? 'lan' : 'localhost'} --port ${appPort}`,
      env: { ...expoEnv, EXPO_PUBLIC_DEV_API_PORT: apiPort },
    },
  ],
  { raw: true, killOthersOn: ['success', 'failure'] },
);

// npm passes a signal only to the shell that runs this script, and some shells then end without passing it on.
const shell = process.ppid;
const watch = setInterval(() => {
  if (process.ppid === shell) return;
  clearInterval(watch);
  for (const command of commands) command.kill('SIGTERM');
}, 250).unref();

console.log(`\nOpen http://localhost:${appPort} in a browser. The first load takes about a minute.\n`);
await result.catch(() => (process.exitCode = 1));
