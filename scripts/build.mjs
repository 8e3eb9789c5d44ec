// Exports the app's bundles: `node scripts/build.mjs web` into dist/, `ios android` into .cache/native/.
import { execSync } from 'node:child_process';
import { expoEnv } from './expo-env.mjs';

const platforms = process.argv.slice(2);
const flags = platforms.map((platform) => `--platform ${platform}`).join(' ');

execSync(`expo export ${flags} --output-dir ${platforms.includes('web') ? 'dist' : '.cache/native'}`, {
  stdio: 'inherit',
  env: { ...process.env, ...expoEnv },
});
